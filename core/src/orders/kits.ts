import { STUDY_YEARS } from '../accounts';
import type { Kit } from '../api/catalog';
import type { CartLine } from '../cart';
import type { Catalog } from '../catalog/catalog';
import type { Piastres } from '../money';
import type { Line } from './lines';
import { priceLines } from './pricing';

/** Every study year with its kits, if any, the newest first; the user's own year comes first. */
export function kitsByYear(kits: readonly Kit[], ownYear: number | null): { year: number; kits: Kit[] }[] {
  return [...STUDY_YEARS]
    .sort((a, b) => Number(b === ownYear) - Number(a === ownYear))
    .map((year) => ({
      year,
      kits: kits.filter((kit) => kit.studyYear === year).sort((a, b) => b.id - a.id),
    }));
}

/** What adding the lines would bring: sold-out ones count, discontinued ones don't. */
export function summariseKit(catalog: Catalog, items: readonly Line[]): { count: number; total: Piastres } {
  const { lines, total } = priceLines(catalog, items);
  return { count: lines.filter((line) => line.onSale).length, total };
}

/** Whether the kit has been added, whole or adjusted, or everything in it is in the cart anyway. */
export function isKitInCart(
  catalog: Catalog,
  kit: Pick<Kit, 'id' | 'items'>,
  cart: readonly CartLine[],
): boolean {
  if (cart.some((line) => line.kitId === kit.id)) return true;
  const onSale = priceLines(catalog, kit.items).lines.filter((line) => line.onSale);
  return onSale.length > 0 && countInCart(catalog, onSale, cart) === onSale.length;
}

/** The lines whose product the cart holds, in any size. */
export function countInCart(catalog: Catalog, lines: readonly Line[], cart: readonly Line[]): number {
  const productOf = (line: Line): number | undefined =>
    catalog.offerByVariantId.get(line.variantId)?.product.id;
  const inCart = new Set(cart.map(productOf));
  return lines.filter((line) => inCart.has(productOf(line))).length;
}
