import { useNavigation } from '@react-navigation/native';
import ScanText from 'lucide-react-native/icons/scan-text';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';

/** The empty state for a restaurant whose menu is not in the dataset. */
export function ScanMenuPrompt({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Store}
      title={title}
      message={message}
      action={{
        icon: ScanText,
        label: t('restaurants.scanMenu'),
        onPress: () => navigation.navigate('LogMeal', { method: 'menu' }),
      }}
    />
  );
}
