export interface Page<Row> {
  rows: Row[];
  /** The last row's id, if more follow. */
  next: string | null;
}

/** `read` was limited to one more than `size`, which tells whether there is a next page. */
export function toPage<Row extends { id: string }>(read: Row[], size: number): Page<Row> {
  const rows = read.slice(0, size);
  return { rows, next: read.length > size ? (rows.at(-1)?.id ?? null) : null };
}
