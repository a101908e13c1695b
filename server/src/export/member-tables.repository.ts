import { Injectable } from '@nestjs/common';
import { type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { EXPORT_PAGE_SIZE } from './iterate-pages.js';

/** A table with a user_id column. */
export type MemberTable = { name: string; keyColumns: string[] };

/** A row as PostgreSQL converts it to JSON, keyed by column name. */
export type JsonRow = Record<string, unknown>;

/** Reads members' rows by the database's own catalog, so a new table needs no change here. */
@Injectable()
export class MemberTablesRepository {
  constructor(private readonly database: Database) {}

  async listMemberTables(): Promise<MemberTable[]> {
    const { rows } = await this.database.client.execute<MemberTable>(sql`
      select
        member_table.relname as name,
        array_agg(
          key_column.attname::text order by array_position(primary_key.conkey, key_column.attnum)
        ) as "keyColumns"
      from pg_class member_table
      join pg_attribute owner_column
        on owner_column.attrelid = member_table.oid and owner_column.attname = 'user_id'
      join pg_constraint primary_key
        on primary_key.conrelid = member_table.oid and primary_key.contype = 'p'
      join pg_attribute key_column
        on key_column.attrelid = member_table.oid and key_column.attnum = any(primary_key.conkey)
      where member_table.relnamespace = current_schema()::regnamespace
      group by member_table.relname
      order by member_table.relname`);
    return rows;
  }

  /** Returns the next page of userId's rows, in primary key order. */
  async listRows(table: MemberTable, userId: string, lastRow?: JsonRow): Promise<JsonRow[]> {
    const joinKeys = (toSql: (column: string) => SQL): SQL =>
      sql.join(table.keyColumns.map(toSql), sql`, `);
    const key = joinKeys((column) => sql`${sql.identifier(column)}`);
    const isAfterLastRow = lastRow
      ? sql`(${key}) > (${joinKeys((column) => sql`${lastRow[column]}`)})`
      : sql`true`;
    const { rows } = await this.database.client.execute<{ json: JsonRow }>(sql`
      select to_json(page) as json
      from (
        select * from ${sql.identifier(table.name)}
        where user_id = ${userId} and ${isAfterLastRow}
        order by ${key}
        limit ${EXPORT_PAGE_SIZE}
      ) page`);
    return rows.map((row) => row.json);
  }
}
