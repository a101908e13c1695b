/** Returns the rows of every application table as sorted lines of `table JSON`. */
export async function dumpRows(queryRows, excludedTables = []) {
  const tables = await queryRows(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)`,
    [excludedTables],
  );
  const selects = tables.map(
    ({ tablename }) => `select '${tablename} ' || to_json(record) as line from ${tablename} record`,
  );
  const rows = await queryRows(`${selects.join(' union all ')} order by line`);
  return rows.map(({ line }) => line);
}

/** Returns the lines of dumpRows that refer to user or to its account. */
export async function dumpMemberRows(queryRows, user) {
  const lines = await dumpRows(queryRows);
  return lines.filter((line) => line.includes(user.id) || line.includes(user.authId));
}
