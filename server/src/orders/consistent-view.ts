import { isDeepStrictEqual } from 'node:util';

/**
 * Reads orders' rows and views them, and starts again if the rows have changed by the end. A commit in between
 * would otherwise show an earlier total or status beside later lines.
 */
export async function viewConsistently<Rows, View>(
  read: () => Promise<Rows>,
  view: (rows: Rows) => Promise<View>,
): Promise<View> {
  for (let rows = await read(); ;) {
    const answer = await view(rows);
    const latest = await read();
    if (isDeepStrictEqual(latest, rows)) return answer;
    rows = latest;
  }
}
