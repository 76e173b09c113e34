export interface ListRow {
  id: string;
  userId: string;
  /** Null until the user gives one. */
  name: string | null;
  /** JSON: Line[] */
  lines: string;
  linesHash: string;
  fromOrderId: string | null;
  createdAt: number;
  usedAt: number;
}

export interface ListTables {
  savedLists: ListRow;
}
