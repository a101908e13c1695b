import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useHome } from '@/hooks/useHome';

export function ReviewNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingReviewCount } = useHome();
  if (pendingReviewCount === 0) return null;
  return (
    <Notice
      icon={Scale}
      iconTone="warning"
      title={t('review.notice.title', { count: pendingReviewCount })}
      subtitle={t('review.notice.message')}
      onPress={() => navigation.navigate('WeighInReview')}
    />
  );
}
