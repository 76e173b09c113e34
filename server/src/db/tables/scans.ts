import type { Scan, ScanFailure } from '@dental/core/api/scans';
import type { Flag } from './flag';

export interface ScanJob {
  id: string;
  userId: string;
  /** The id of its row in `scanPhotos`, which may have been deleted since. */
  imageRef: string;
  status: Scan['status'];
  failure: ScanFailure | null;
  /** JSON: ScanLine[] */
  lines: string;
  /** JSON: ScanLine[] */
  setAside: string;
  isCutShort: Flag;
  createdAt: number;
}

export interface ScanTables {
  scanJobs: ScanJob;
  scanPhotos: { id: string; userId: string; mediaType: string; bytes: Buffer; createdAt: number };
}
