import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/ListRow';

/** A row inside a titled Card, which supplies the padding. */
export function DetailRow(props: ListRowProps): ReactNode {
  return <ListRow accessible className="min-h-0 p-0" {...props} />;
}
