import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useQuota } from '@/sync/useQuota';
import { MealSuggestions } from '../components/MealSuggestions';
import { MealTextInput } from '../components/MealTextInput';
import { MenuInput } from '../components/MenuInput';
import { OutlinedRow } from '../components/OutlinedRow';
import { PageBody } from '../components/PageBody';
import { PhotoInput } from '../components/PhotoInput';
import { VoiceInput } from '../components/VoiceInput';
import type { MealEditor } from '../hooks/useMealEditor';

/** The input of the selected method, above the meals that can be repeated. */
export function InputPage({
  editor,
  usesQuota,
}: {
  editor: MealEditor;
  usesQuota: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quota = useQuota();
  const { inputMethod, text, rows } = editor.form;

  return (
    <PageBody
      footer={
        rows.length > 0 && (
          <Button
            label={t('meal.backToItems', { count: rows.length })}
            variant="secondary"
            onPress={editor.closePage}
          />
        )
      }
    >
      {usesQuota && quota?.remainingCount === 0 && (
        <OutlinedRow
          icon={Lock}
          iconTone="warning"
          title={t('meal.quota.limitTitle')}
          subtitle={t('meal.quota.limitMessage')}
          hasChevron
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {inputMethod === 'photo' && <PhotoInput editor={editor} />}
      {inputMethod === 'menu' && <MenuInput editor={editor} />}
      {inputMethod === 'voice' && <VoiceInput editor={editor} />}
      {inputMethod === 'chat' && (
        <>
          <MealTextInput
            label={t('meal.chat.label')}
            placeholder={t('meal.chat.placeholder')}
            value={text}
            isRequired
            onChangeText={(value) => editor.changeFields({ text: value })}
            onSubmit={editor.estimateMeal}
          />
          <Button
            label={t('meal.chat.search')}
            icon={Search}
            variant="link"
            size="small"
            onPress={() => editor.openPage({ name: 'search' })}
            className="-my-1 self-start px-1"
          />
        </>
      )}
      <MealSuggestions onSelect={(meal) => editor.dispatch({ type: 'repeatMeal', meal })} />
    </PageBody>
  );
}
