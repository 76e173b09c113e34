export interface ScanTables {
  scanJobs: {
    id: string;
    userId: string;
    imageRef: string;
    status: 'uploading' | 'recognising' | 'review' | 'done' | 'failed';
    /** JSON: the recognised lines */
    lines: string;
    createdAt: number;
  };
}
