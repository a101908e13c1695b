import type { PropsWithChildren, ReactNode } from 'react';

export function ErrorBoundary({ children }: PropsWithChildren): ReactNode {
  return children;
}
