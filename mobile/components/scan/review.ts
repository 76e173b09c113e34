import type { ReviewLine } from '@dental/core/list-reading/review';
import { markScanDone } from '@/data/scan';
import type { Photo } from '@/device/photo';

/** What a list was read from. */
export type ListSource = { text: string } | { photo: Photo; scanId: string };

export interface Review {
  source: ListSource;
  lines: ReviewLine[];
  isCutShort: boolean;
  /** It holds work that leaving would throw away. */
  isEdited?: boolean;
  /** Its ticked lines have gone on, and these are the rest. */
  isLeftOver?: boolean;
}

/** Isolated, so that it keeps its own direction in either language. */
export function asWritten(text: string): string {
  return text && `\u2068${text}\u2069`;
}

export function withLinesBack(review: Review, lines: ReviewLine[]): Review {
  return {
    ...review,
    isEdited: true,
    lines: [...review.lines, ...lines].sort((a, b) => a.position - b.position),
  };
}

export function closeSource(source: ListSource): void {
  if ('scanId' in source) markScanDone(source.scanId);
}
