/** Returns the tables whose rows a deleted account removes, directly or through other tables. */
export async function listCascadingTables(queryRows) {
  const rows = await queryRows(`
    with recursive cascading(table_id) as (
      select 'accounts'::regclass::oid
      union
      select conrelid from pg_constraint join cascading on confrelid = table_id
      where confdeltype = 'c'
    )
    select table_id::regclass::text as name from cascading`);
  return rows.map((row) => row.name);
}
