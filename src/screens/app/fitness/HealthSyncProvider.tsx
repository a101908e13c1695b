import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import {
  getGetFitnessWeekQueryKey,
  getListWorkoutsQueryKey,
  syncHealthBatch,
} from '@/api/generated/client';
import type { HealthSyncResult } from '@/api/generated/client.schemas';
import { useServices } from '@/contexts/ServicesContext';
import { useMemberStore } from '@/contexts/SessionContext';
import { useUser } from '@/hooks/useHome';
import { useReviewPrompt } from '../review/hooks/useReviewPrompt';
import { HealthConnectionContext } from './hooks/useHealthConnection';
import { HealthConnection } from './sync/HealthConnection';
import { createSyncStore } from './sync/syncStore';

/** The server computes the forecast when it is read, so one refresh a sync is one computation. */
async function refreshQueries(
  queryClient: QueryClient,
  results: HealthSyncResult[],
): Promise<void> {
  if (results.some((result) => result.changedWeighInCount > 0)) {
    await queryClient.invalidateQueries();
  } else {
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: getGetFitnessWeekQueryKey() }),
      queryClient.invalidateQueries({ queryKey: getListWorkoutsQueryKey() }),
    ]);
  }
}

export function HealthSyncProvider({ children }: PropsWithChildren): ReactNode {
  const { health, clock } = useServices();
  const memberStore = useMemberStore();
  const queryClient = useQueryClient();
  const user = useUser();
  const [connection] = useState(
    () =>
      new HealthConnection({
        health,
        clock,
        store: createSyncStore(memberStore),
        signedUpAt: new Date(user.createdAt),
        sendBatch: (batch, signal) => syncHealthBatch(batch, { signal }),
        onUploaded: (results) => refreshQueries(queryClient, results),
      }),
  );

  useEffect(() => connection.startAutoSync(), [connection]);
  useReviewPrompt();

  return <HealthConnectionContext value={connection}>{children}</HealthConnectionContext>;
}
