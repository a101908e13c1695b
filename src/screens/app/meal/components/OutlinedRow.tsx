import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/ListRow';

/** A one-row card. It has an outline because the sheet already has the surface colour. */
export function OutlinedRow(props: ListRowProps): ReactNode {
  return <ListRow {...props} className="rounded-3xl border border-border px-3.5 py-3" />;
}
