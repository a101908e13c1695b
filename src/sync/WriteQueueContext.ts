import { createContext } from 'react';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { WriteQueue } from './WriteQueue';

export const WriteQueueContext = createContext<WriteQueue | null>(null);

export function useWriteQueue(): WriteQueue {
  return useRequiredContext(WriteQueueContext, 'WriteQueueProvider');
}
