import {
  focusManager,
  onlineManager,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { KeyValueStore } from '@/services/storage/storage.types';
import { createWriteSender } from './createWriteSender';
import { refreshQueries } from './refreshQueries';
import { timelineQueryOptions, trimTimelinePages } from './timelineQuery';
import { WriteQueue } from './WriteQueue';
import { WriteQueueContext } from './WriteQueueContext';

interface WriteQueueProviderProps {
  /** The signed-in member's own store. */
  store: KeyValueStore;
  children: ReactNode;
}

export function WriteQueueProvider({ store, children }: WriteQueueProviderProps): ReactElement {
  const queryClient = useQueryClient();
  const { photoStorage } = useServices();
  const queue = useMemo(
    () =>
      new WriteQueue({
        store,
        photoStorage,
        sendWrite: createWriteSender(photoStorage),
        createId: randomUUID,
        isOnline: () => onlineManager.isOnline(),
        refreshQueries: () => refreshQueries(queryClient),
      }),
    [store, photoStorage, queryClient],
  );

  useEffect(() => trimTimelinePages(queryClient), [queryClient]);
  // Keeps Timeline cached and current even if its tab is never opened, for the next offline start.
  useInfiniteQuery({ ...timelineQueryOptions, notifyOnChangeProps: [] });

  useEffect(() => {
    queue.start();
    const unsubscribeFromNetwork = onlineManager.subscribe(() => void queue.flush());
    const unsubscribeFromFocus = focusManager.subscribe(() => void queue.flush());
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      queue.stop();
    };
  }, [queue]);

  return <WriteQueueContext value={queue}>{children}</WriteQueueContext>;
}
