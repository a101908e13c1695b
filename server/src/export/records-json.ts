import { toCamelCase } from 'drizzle-orm/casing';
import type { User } from '../users/users.dto.js';
import { iteratePages } from './iterate-pages.js';
import type { JsonRow, MemberTablesRepository } from './member-tables.repository.js';

const FORMAT_VERSION = 1;

/** Credentials and caches. Every other table that belongs to a member is exported. */
export const UNEXPORTED_TABLES = ['sessions', 'refresh_tokens', 'cached_results'];

function serializeRecord(row: JsonRow): string {
  const fields = Object.entries(row)
    .filter(([column]) => column !== 'user_id' && column !== 'deleted_at')
    .map(([column, value]) => [toCamelCase(column), value]);
  return JSON.stringify(Object.fromEntries(fields));
}

async function* serializeArray(pages: AsyncIterable<JsonRow[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const page of pages) {
    const records = page.filter((row) => !row.deleted_at).map(serializeRecord);
    if (records.length === 0) continue;
    yield `${separator}\n${records.join(',\n')}`;
    separator = ',';
  }
  yield ']';
}

/** Yields one JSON object in chunks, with an array of records for each member table. */
export async function* serializeRecords(
  repository: MemberTablesRepository,
  user: User,
  exportedAt: Date,
): AsyncGenerator<string> {
  yield `{"formatVersion":${FORMAT_VERSION},"exportedAt":${JSON.stringify(exportedAt)}`;
  yield `,\n"user":${JSON.stringify(user)}`;
  for (const table of await repository.listMemberTables()) {
    if (UNEXPORTED_TABLES.includes(table.name)) continue;
    yield `,\n"${toCamelCase(table.name)}":`;
    yield* serializeArray(
      iteratePages<JsonRow>((lastRow) => repository.listRows(table, user.id, lastRow)),
    );
  }
  yield '}\n';
}
