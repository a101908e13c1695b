import { type Placeholder, sql } from 'drizzle-orm';
import type { Database, DatabaseClient } from './database.js';

type PlaceholderValues = Record<string, unknown>;

interface Statement<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

/** Returns an object that maps each of names to the placeholder of that name. */
export function createPlaceholders<Name extends string>(
  ...names: Name[]
): Record<Name, Placeholder> {
  const entries = names.map((name) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries);
}

/**
 * Defines a frequent query whose SQL is built and parsed once, not on each call. name must be
 * unique in the server. Unlike Drizzle's own prepared statements, it joins runInTransaction.
 */
export function definePreparedQuery<Result>(
  name: string,
  buildQuery: (client: DatabaseClient) => { prepare(name: string): Statement<Result> },
): (database: Database, values: PlaceholderValues) => Promise<Result> {
  const statementsByClient = new WeakMap<DatabaseClient, Statement<Result>>();
  return ({ client }, values) => {
    const statement = statementsByClient.get(client) ?? buildQuery(client).prepare(name);
    statementsByClient.set(client, statement);
    return statement.execute(values);
  };
}
