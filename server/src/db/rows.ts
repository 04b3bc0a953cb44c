/** For statements that always return a row, such as `INSERT … RETURNING` or an aggregate. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return a row, got 0 rows');
  return row;
}
