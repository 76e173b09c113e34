import { SURE_CONFIDENCE, type ListReading, type ScanLine } from '../api/scans';
import type { Catalog } from '../catalog/catalog';
import type { Line } from '../orders/lines';
import { inOwnSizes, needsSizeCheck, type OwnSizes } from '../orders/sizes';

/** A line of a list in the user's hands. */
export interface ReviewLine extends ScanLine {
  /** Its place in the review, which it keeps while it is mended. */
  position: number;
  isConfirmed: boolean;
  /** It was taken for a heading or a remark. */
  isSetAside?: boolean;
  /** The line named no size, and the one offered is the user's remembered one. */
  hasOwnSize?: boolean;
}

/** Whose list it is. A kit is for many people, each of whom will choose their own size of what is worn. */
export type Wearer = OwnSizes | 'anyone';

type ReviewTag = 'sure' | 'check' | 'notFound';

const ATTENTION: ReviewTag[] = ['check', 'notFound', 'sure'];

export function tagOf(line: ScanLine): ReviewTag {
  if (line.matchedVariantId === null) return 'notFound';
  return line.confidence < SURE_CONFIDENCE || line.isQtyDoubtful ? 'check' : 'sure';
}

function withWornSize(
  catalog: Catalog,
  line: ScanLine,
  wearer: Wearer,
): Omit<ReviewLine, 'position' | 'isConfirmed'> {
  const offer = catalog.offerByVariantId.get(line.matchedVariantId ?? 0);
  // The server may know a product that this device has yet to hear of.
  if (!offer) return { ...line, matchedVariantId: null };
  if (line.sizeDoubt !== 'missing' || !offer.product.personalSize) return line;
  if (wearer === 'anyone')
    return { ...line, sizeDoubt: undefined, confidence: line.isProductDoubtful ? line.confidence : 1 };
  const [sized] = inOwnSizes(catalog, [{ variantId: offer.variant.id, qty: line.qty }], wearer);
  const own = catalog.offerByVariantId.get(sized?.variantId ?? 0);
  if (!own || needsSizeCheck({ ...own, source: 'kit' }, wearer)) return line;
  return { ...line, matchedVariantId: own.variant.id, hasOwnSize: true };
}

/** Lines that need attention come first, and wait for the user's tick. */
export function startReview(catalog: Catalog, reading: ListReading, wearer: Wearer): ReviewLine[] {
  const sized = (line: ScanLine): ScanLine => withWornSize(catalog, line, wearer);
  const lines = reading.lines.map(sized);
  return [
    ...ATTENTION.flatMap((tag) => lines.filter((line) => tagOf(line) === tag)),
    ...reading.setAside.map((line) => ({ ...sized(line), isSetAside: true })),
  ].map((line, position) => ({
    ...line,
    position,
    isConfirmed: position < lines.length && tagOf(line) === 'sure',
  }));
}

/** A tick alone can't settle a size that nobody has chosen. */
export function needsSize(line: ReviewLine): boolean {
  return (line.sizeDoubt === 'missing' || line.sizeDoubt === 'notSold') && !line.hasOwnSize;
}

/** The user has seen the line and accepts it, with these changes if any. */
export function settle(line: ReviewLine, choice?: Partial<Line>): ReviewLine {
  return {
    rawText: line.rawText,
    query: line.query,
    position: line.position,
    matchedVariantId: choice?.variantId ?? line.matchedVariantId,
    qty: choice?.qty ?? line.qty,
    isQtyDoubtful: false,
    confidence: 1,
    isConfirmed: true,
  };
}

/** The user's own choice of product settles that doubt, but not a doubt about the quantity. */
export function rematch(line: ReviewLine, variantId: number): ReviewLine {
  const { isQtyDoubtful } = line;
  return { ...settle(line, { variantId }), isQtyDoubtful, isConfirmed: !isQtyDoubtful };
}

/** A line that the reader missed. */
export function missedLine(variantId: number, position: number): ReviewLine {
  const line = { rawText: '', query: '', qty: 1, isQtyDoubtful: false, matchedVariantId: variantId };
  return { ...line, position, confidence: 1, isConfirmed: true };
}

export function confirmedLines(lines: readonly ReviewLine[]): Line[] {
  return lines.flatMap(({ isConfirmed, matchedVariantId, qty }) =>
    isConfirmed && matchedVariantId !== null ? { variantId: matchedVariantId, qty } : [],
  );
}

/** Items that would be left behind. Headings and remarks are none. */
export function untickedItems(lines: readonly ReviewLine[]): ReviewLine[] {
  return lines.filter((line) => !line.isConfirmed && !line.isSetAside);
}
