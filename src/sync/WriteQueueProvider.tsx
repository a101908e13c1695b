import type { PropsWithChildren, ReactNode } from 'react';
import type { KeyValueStore } from '@/services/storage/storage.types';

export function WriteQueueProvider({
  children,
}: PropsWithChildren<{ store: KeyValueStore }>): ReactNode {
  return children;
}
