import { onlineManager, useQueryClient } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { type FallbackProps, ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { EmptyState } from './EmptyState';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView className="flex-1 bg-background" contentContainerClassName="grow py-12">
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('settings.crash.title')}
        message={t('settings.crash.message')}
        action={{
          label: t('settings.crash.restart'),
          icon: RotateCcw,
          onPress: resetErrorBoundary,
        }}
      />
    </ScrollView>
  );
}

/** Reports a render error and offers a restart, which remounts children. */
export function ErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();

  /** A cached response could cause the same error again. Offline, logging needs the cache. */
  function clearCachedResponses(): void {
    if (onlineManager.isOnline()) queryClient.clear();
  }

  return (
    <ReactErrorBoundary
      FallbackComponent={CrashFallback}
      onError={(error) => crashReporter.recordError(error)}
      onReset={clearCachedResponses}
    >
      {children}
    </ReactErrorBoundary>
  );
}
