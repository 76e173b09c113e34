const ROWS_IN_A_BATCH = 1000;

/** Both databases cap a statement's parameters, and neither takes an empty list. */
export async function inBatches<Row, Result>(
  rows: readonly Row[],
  run: (batch: Row[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < rows.length; start += ROWS_IN_A_BATCH) {
    results.push(...(await run(rows.slice(start, start + ROWS_IN_A_BATCH))));
  }
  return results;
}
