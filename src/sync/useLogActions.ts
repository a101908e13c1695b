import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { getGetHomeQueryKey } from '@/api/generated/client';
import type { Home } from '@/api/generated/client.schemas';
import { useServices } from '@/contexts/ServicesContext';
import { createLogActions, type LogActions } from './createLogActions';
import { useWriteQueue } from './WriteQueueContext';

export const UNDO_DELAY_MS = 5_000;

export function useLogActions(): LogActions {
  const queue = useWriteQueue();
  const queryClient = useQueryClient();
  const { clock, photoStorage } = useServices();
  return useMemo(
    () =>
      createLogActions({
        queue,
        clock,
        photoStorage,
        createId: randomUUID,
        getQuota: () => queryClient.getQueryData<Home>(getGetHomeQueryKey())?.quota,
      }),
    [queue, clock, photoStorage, queryClient],
  );
}
