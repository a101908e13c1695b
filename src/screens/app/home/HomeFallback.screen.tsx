import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { useSession } from '@/contexts/SessionContext';
import { FlowScreenLayout } from '@/layouts/Screen.layout';

/** Shown until Home has loaded for the first time on this phone. */
export function HomeFallbackScreen({
  query,
}: {
  query: UseQueryResult<unknown, unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <FlowScreenLayout
      topBar={
        <Text variant="title" role="heading" className="pl-1">
          {t('common.appName')}
        </Text>
      }
      footer={
        query.isError && (
          <Button
            label={t('signIn.switchAccount')}
            variant="muted"
            onPress={() => session.endSession()}
          />
        )
      }
    >
      <QueryFallback query={query} skeletonHeights={[360, 52, 136]} />
    </FlowScreenLayout>
  );
}
