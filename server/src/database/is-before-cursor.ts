import { type Column, type SQL, sql } from 'drizzle-orm';
import type { Cursor } from '../http/pagination.js';

/** The keyset condition for rows that are older than cursor; undefined on the first page. */
export function isBeforeCursor(
  instantColumn: Column,
  idColumn: Column,
  cursor: Cursor | undefined,
): SQL | undefined {
  return (
    cursor && sql`(${instantColumn}, ${idColumn}) < (${cursor.instant.toISOString()}, ${cursor.id})`
  );
}
