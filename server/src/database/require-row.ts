/** Returns the row of a statement that always yields one, such as INSERT … RETURNING. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected one row, received none');
  return row;
}
