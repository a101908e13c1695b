import { StackActions, useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealEditor } from '../hooks/useMealEditor';
import { OutlinedRow } from './OutlinedRow';
import { PhotoCapture } from './PhotoCapture';

export function MenuInput({ editor }: { editor: MealEditor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  /** A chain's menu logs by itself, so the sheet stays open beneath it only if it holds input. */
  function openChainList(): void {
    if (editor.isDirty) navigation.navigate('ChainList');
    else navigation.dispatch(StackActions.replace('ChainList'));
  }

  return (
    <>
      <OutlinedRow
        icon={Store}
        title={t('meal.menu.chainsTitle')}
        subtitle={t('meal.menu.chainsMessage')}
        hasChevron
        onPress={openChainList}
      />
      <PhotoCapture editor={editor} subject="menu" />
    </>
  );
}
