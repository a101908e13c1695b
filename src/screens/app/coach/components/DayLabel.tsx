import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { toLocalDate } from '@/lib/dates';
import { formatRelativeDate } from '@/lib/formatDate';

export function DayLabel({ instant }: { instant: Date }): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  return (
    <Text variant="footnote" tone="muted" className="py-3 text-center">
      {formatRelativeDate(toLocalDate(instant, clock.getTimeZone()), today)}
    </Text>
  );
}
