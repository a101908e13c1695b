import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, isConnectionError } from '@/api/errors';
import { EmptyState } from './EmptyState';
import { SkeletonCards } from './SkeletonCards';

interface QueryFallbackProps {
  query: { error: unknown; isPaused: boolean; refetch: () => Promise<unknown> };
  skeletonHeights: number[];
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query, skeletonHeights }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: () => void query.refetch() };

  if (query.isPaused || isConnectionError(query.error)) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="muted"
        title={t('errors.needsConnection')}
        message={t('errors.needsConnectionDetail')}
        action={retryAction}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('errors.loadFailed')}
        message={describeError(query.error)}
        action={retryAction}
      />
    );
  }
  return <SkeletonCards heights={skeletonHeights} />;
}
