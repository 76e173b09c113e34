export interface BranchTables {
  branch: {
    id: 1;
    /** JSON: Branch */
    details: string;
  };
  /** Only slots that have been booked or given a capacity of their own have a row. */
  slots: { start: number; capacity: number | null; booked: number };
}
