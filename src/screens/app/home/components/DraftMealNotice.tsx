import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meal } from '@/api/generated/client.schemas';
import { Notice } from '@/components/Notice';
import { usePendingWrites } from '@/sync/usePendingWrites';

export function DraftMealNotice({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasQueuedWrite = usePendingWrites().entries.some(
    ({ write }) => write.record.id === meal.id,
  );
  if (hasQueuedWrite) return null;

  const itemNames = meal.items.map((item) => item.name).join(' · ');
  return (
    <Notice
      icon={FilePenLine}
      title={t('home.draft.title')}
      subtitle={itemNames || t('home.draft.fallback')}
      onPress={() => navigation.navigate('LogMeal', { meal })}
    />
  );
}
