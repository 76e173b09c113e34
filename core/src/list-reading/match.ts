import { SURE_CONFIDENCE, type ScanLine } from '../api/scans';
import type { Catalog } from '../catalog/catalog';
import { cleanTyped } from '../digits';
import { parseListLine, type ListLine } from '../quantities/list-line';
import { searchEngineFor, type SearchOptions, type SearchResult } from '../search/engine';
import { normalise } from '../search/text';
import { withBareCount } from './bare-counts';
import { namesOf } from './names';
import { soundsLikeRemark } from './remarks';
import type { WrittenLine } from './rows';
import { FULL_FIT, splitItems, type Finder, type Item } from './several-items';
import { readSharedLine } from './shared-text';
import { itemWords, offersTwoSizes, sortOfSize } from './size-words';

export type StockOf = SearchOptions['stockOf'];

const DOUBTFUL = 0.5;
/** Search shows a looser match than this without a warning, but there the user chooses it. */
const LEAST_SURE_FIT = 0.8;
const BOTH_SIDES =
  /upper\W.*lower|lower\W.*upper|left\W.*right|right\W.*left|علوي.*سفلي|سفلي.*علوي|فوق.*تحت|يمين.*شمال/i;

/**
 * Other ways to read a text: without "Mona:" or "Endo:" in front, with what follows a comma as a mere remark, or
 * with a PDF's "ال" turned back to "لا".
 */
function rereadings(text: string): string[] {
  const turned = [...text.matchAll(/ال/g)].map(
    ({ index }) => `${text.slice(0, index)}لا${text.slice(index + 2)}`,
  );
  return [
    /^[^:]{1,30}: (.*[a-zء-ي]{2}.*)/i.exec(text)?.[1] ?? [],
    text.replace(/[,،] ?/, ' ('),
    turned.slice(0, 3),
  ].flat();
}

/** Finds the products of one list's lines, and looks for each text once. */
export class LineMatcher {
  private readonly hits = new Map<string, SearchResult | undefined>();

  constructor(
    private readonly catalog: Catalog,
    private readonly stockOf: StockOf,
  ) {}

  get searches(): number {
    return this.hits.size;
  }

  /** A line may give several items. A remark gives one, in case the user brings it back. */
  match(line: WrittenLine): { items: ScanLine[]; isRemark: boolean } {
    const { rawText, looksLike } = line;
    const shared = readSharedLine(this.catalog, rawText);
    if (shared) {
      const { variantId: matchedVariantId, qty } = shared;
      const query = parseListLine(rawText.replace(/ \[.*/, '')).text;
      return {
        items: [{ rawText, query, qty, isQtyDoubtful: false, matchedVariantId, confidence: 1 }],
        isRemark: false,
      };
    }
    const parts = this.partsOf(line);
    const fit = Math.max(...parts.map(({ text }) => this.bestHit(text)?.confidence ?? 0));
    const isChatter = soundsLikeRemark(line.query ?? rawText) && !parts.some(({ hasQty }) => hasQty);
    const isStray = looksLike === 'stray' || (isChatter && fit < FULL_FIT);
    const isRemark = looksLike === 'heading' || (isStray && fit < SURE_CONFIDENCE);
    const items = (isRemark ? parts.slice(0, 1) : parts).map((part) =>
      this.toScanLine(line, part, isStray || isRemark),
    );
    return { items, isRemark };
  }

  private partsOf({ rawText, query, qty, looksLike }: WrittenLine): Item[] {
    const text = query ?? cleanTyped(rawText);
    const parts =
      looksLike === 'heading' ? [parseListLine(text)] : splitItems(text, (part) => this.kindNamedBy(part));
    if (qty === undefined)
      return parts.map((part) => withBareCount(this.catalog, part, (rest) => this.bestHit(rest)));
    // With a column for the quantity, a number in the name is a size.
    const sizeOf = (part: ListLine): string => (query === undefined ? '' : part.possibleSize);
    return parts.map((part) => ({
      ...part,
      text: `${part.text} ${sizeOf(part)}`.trim(),
      qty,
      hasQty: true,
      isQtyDoubtful: parts.length > 1 && qty > 1,
      possibleSize: '',
    }));
  }

  private search(text: string): SearchResult | undefined {
    if (!this.hits.has(text)) {
      const options = { limit: 1, stockOf: this.stockOf, isFinished: true };
      this.hits.set(text, searchEngineFor(this.catalog).search(text, options)[0]);
    }
    return this.hits.get(text);
  }

  private bestHit(text: string): SearchResult | undefined {
    let best = this.search(text);
    if (best && best.confidence >= FULL_FIT) return best;
    for (const hit of rereadings(text).map((other) => this.search(other)))
      if (hit && hit.confidence >= FULL_FIT && hit.confidence > (best?.confidence ?? 0)) best = hit;
    return best;
  }

  private kindNamedBy(text: string): ReturnType<Finder> {
    const hit = this.bestHit(text);
    const product = this.catalog.productById.get(hit?.productId ?? 0);
    if (!hit || !product) return undefined;
    return {
      kind: product.item || `#${product.id}`,
      confidence: hit.confidence,
      names: namesOf(this.catalog, product),
    };
  }

  /** A shop may list a composite with no shade, and then "composite A2" can't be sure of getting one. */
  private statesSizesOf(productId: number, text: string): boolean {
    const product = this.catalog.productById.get(productId);
    if (!product || this.catalog.kindByCode.get(product.item)?.sizing === 'none') return true;
    const { nameEn, nameAr, variants } = product;
    const stated = normalise([nameEn, nameAr, ...variants.map(({ label }) => label)].join(' ')).split(
      /[^\w.]+/,
    );
    const sizes = itemWords(normalise(text)).filter((word) =>
      ['shade', 'number'].includes(sortOfSize(word) ?? ''),
    );
    return sizes.every((word) => stated.includes(word.replace('#', '')));
  }

  private doubtAboutSize(
    { productId, size }: SearchResult,
    line: WrittenLine,
    part: ListLine,
  ): ScanLine['sizeDoubt'] {
    if (size === 'only') return this.statesSizesOf(productId, part.text) ? undefined : 'unclear';
    if (BOTH_SIDES.test(part.text) || offersTwoSizes(part.text)) return 'missing';
    if (size === 'missing' || size === 'notSold') return size;
    const product = this.catalog.productById.get(productId);
    // No usual size can stand in for somebody's own, or for the shade of a patient's tooth.
    const isPersonal =
      product?.personalSize || this.catalog.kindByCode.get(product?.item ?? '')?.sizing === 'shade';
    if (size === 'usual' && isPersonal) return 'missing';
    return line.isTextDoubtful ? 'unclear' : undefined;
  }

  private toScanLine(line: WrittenLine, part: Item, mayBeRemark: boolean): ScanLine {
    const hit = this.bestHit(part.text);
    const isQtyDoubtful = Boolean(line.isQtyDoubtful) || part.isQtyDoubtful;
    const read = { rawText: line.rawText, query: part.text, qty: part.qty, isQtyDoubtful };
    if (!hit) return { ...read, matchedVariantId: null, confidence: 0 };
    const sizeDoubt = this.doubtAboutSize(hit, line, part);
    const isProductDoubtful = mayBeRemark || Boolean(part.isGuessed) || hit.confidence < LEAST_SURE_FIT;
    const isDoubtful = isProductDoubtful || isQtyDoubtful || sizeDoubt;
    return {
      ...read,
      matchedVariantId: hit.variantId,
      confidence: Math.min(hit.confidence, isDoubtful ? DOUBTFUL : 1),
      isProductDoubtful,
      ...(sizeDoubt && { sizeDoubt }),
    };
  }
}
