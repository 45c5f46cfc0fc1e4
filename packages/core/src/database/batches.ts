// SQLite allows 32,766 parameters in one statement.
const BATCH_ROW_COUNT = 500;

/** Splits `rows` into batches that each fit in one statement. */
export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    batches.push(rows.slice(offset, offset + BATCH_ROW_COUNT));
  }
  return batches;
}
