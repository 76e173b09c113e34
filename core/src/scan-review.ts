import { SURE_CONFIDENCE, type ScanLine } from './api/scans';
import type { Line } from './orders/lines';

/** A scanned line in the user's hands. */
export interface ReviewLine extends ScanLine {
  /** Its place in the list as it was read. */
  position: number;
  isConfirmed: boolean;
}

export type ReviewTag = 'sure' | 'check' | 'notFound';

export function tagOf(line: ScanLine): ReviewTag {
  if (line.matchedVariantId === null) return 'notFound';
  return line.confidence < SURE_CONFIDENCE || line.isQtyDoubtful ? 'check' : 'sure';
}

/** A doubtful line waits for the user's tick. */
export function startReview(lines: ScanLine[]): ReviewLine[] {
  return lines.map((line, position) => ({ ...line, position, isConfirmed: tagOf(line) === 'sure' }));
}

/** The user's own choice of product settles that doubt, but not a doubt about the quantity. */
export function rematch(line: ReviewLine, matchedVariantId: number): ReviewLine {
  return { ...line, matchedVariantId, confidence: 1, isConfirmed: true };
}

export function confirmedLines(lines: ReviewLine[]): Line[] {
  return lines.flatMap(({ isConfirmed, matchedVariantId, qty }) =>
    isConfirmed && matchedVariantId !== null ? { variantId: matchedVariantId, qty } : [],
  );
}
