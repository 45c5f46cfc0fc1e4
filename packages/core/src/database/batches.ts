// SQLite allows 32,766 parameters in one statement.
const BATCH_ROW_COUNT = 500;

/** Splits `rows` into batches that, by default, each fit in one statement. */
export function splitIntoBatches<Row>(rows: readonly Row[], batchSize = BATCH_ROW_COUNT): Row[][] {
  const batches: Row[][] = [];
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    batches.push(rows.slice(offset, offset + batchSize));
  }
  return batches;
}
