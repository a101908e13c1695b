import type { ReactNode } from 'react';
import { Text } from './Text';

/** Shows and announces message, when there is one. */
export function ErrorText({
  message,
  className,
}: {
  message?: string | null;
  className?: string;
}): ReactNode {
  if (!message) return null;
  return (
    <Text variant="caption" tone="danger" role="alert" aria-live="polite" className={className}>
      {message}
    </Text>
  );
}
