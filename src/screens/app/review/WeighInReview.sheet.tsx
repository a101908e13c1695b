import CircleCheck from 'lucide-react-native/icons/circle-check';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { BulkActions } from './components/BulkActions';
import { FlaggedList } from './components/FlaggedList';
import { ReviewActions } from './components/ReviewActions';
import { ReviewDetail } from './components/ReviewDetail';
import { useReview } from './hooks/useReview';
import { useWeightCorrection } from './hooks/useWeightCorrection';

export function WeighInReviewSheet(): ReactNode {
  const { t } = useTranslation();
  const review = useReview();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const weighIns = review.query.data?.items ?? [];
  const weighIn =
    weighIns.length === 1 ? weighIns[0] : weighIns.find(({ id }) => id === selectedId);
  const correction = useWeightCorrection(weighIn, review);

  if (weighIn) {
    return (
      <SheetLayout
        title={t('review.detail.title')}
        accessory={
          weighIns.length > 1 &&
          !correction.isEditing && (
            <IconButton
              icon={List}
              tone="muted"
              label={t('review.detail.showList')}
              onPress={() => setSelectedId(null)}
            />
          )
        }
        footer={<ReviewActions weighInId={weighIn.id} review={review} correction={correction} />}
        hasUnsavedChanges={correction.isEditing && correction.form.formState.isDirty}
      >
        <ReviewDetail weighIn={weighIn} correction={correction} />
      </SheetLayout>
    );
  }
  if (weighIns.length > 0) {
    return (
      <SheetLayout
        title={t('review.list.title')}
        footer={<BulkActions weighIns={weighIns} review={review} />}
        isFullHeight
        isScrollable={false}
      >
        <FlaggedList weighIns={weighIns} review={review} onSelect={setSelectedId} />
      </SheetLayout>
    );
  }
  return (
    <SheetLayout title={t('review.title')}>
      {review.query.data ? (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('review.empty.title')}
          message={t('review.empty.message')}
        />
      ) : (
        <QueryFallback query={review.query} skeletonHeights={[220, 112]} />
      )}
    </SheetLayout>
  );
}
