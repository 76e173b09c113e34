export interface ListTables {
  savedLists: {
    id: string;
    userId: string;
    name: string;
    /** JSON: Line[] */
    lines: string;
    linesHash: string;
    fromOrderId: string | null;
    createdAt: number;
    usedAt: number;
  };
}
