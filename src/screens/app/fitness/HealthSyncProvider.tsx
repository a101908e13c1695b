import type { PropsWithChildren, ReactNode } from 'react';

export function HealthSyncProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
