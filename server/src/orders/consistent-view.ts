import { isDeepStrictEqual } from 'node:util';

/**
 * Views orders whose rows have been read, and starts again if those have changed by the end. A commit in between
 * would otherwise show an earlier total or status beside later lines.
 */
export async function viewInOneState<Rows, View>(
  rows: Rows,
  read: () => Promise<Rows>,
  view: (rows: Rows) => Promise<View>,
): Promise<{ rows: Rows; answer: View }> {
  const answer = await view(rows);
  const latest = await read();
  return isDeepStrictEqual(latest, rows) ? { rows, answer } : viewInOneState(latest, read, view);
}
