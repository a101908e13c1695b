import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { MealPhoto } from '@/components/MealPhoto';
import { Text } from '@/components/Text';
import type { MealEditor } from '../hooks/useMealEditor';
import type { Photo } from '../logMeal.types';

interface SummaryRowProps {
  text: string;
  photo?: Photo;
  onPress: () => void;
}

function SummaryRow({ text, photo, onPress }: SummaryRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('meal.items.changeInput', { text })}
      onPress={onPress}
      className="min-h-13 flex-row items-center gap-3 rounded-[20px] bg-surface-secondary px-4 py-2 active:opacity-70"
    >
      {photo && (
        <MealPhoto
          photoUrl={photo.photoUrl}
          localUri={photo.localUri}
          className="-ml-2 size-14 rounded-xl"
        />
      )}
      <Text numberOfLines={3} className="flex-1">
        {text}
      </Text>
      <Icon icon={Pencil} tone="muted" size={18} />
    </Pressable>
  );
}

/** The text and photos behind the items. Each row reopens its input. */
export function InputSummary({ editor }: { editor: MealEditor }): ReactNode {
  const { t } = useTranslation();
  const { text, hint, photos } = editor.form;
  return (
    <>
      {photos.meal && (
        <SummaryRow
          photo={photos.meal}
          text={hint.trim() || t('meal.photo.summary')}
          onPress={() => editor.openInput('photo')}
        />
      )}
      {photos.menu && (
        <SummaryRow
          photo={photos.menu}
          text={t('meal.menu.summary')}
          onPress={() => editor.openInput('menu')}
        />
      )}
      {text.trim() !== '' && (
        <SummaryRow text={text.trim()} onPress={() => editor.openInput('chat')} />
      )}
    </>
  );
}
