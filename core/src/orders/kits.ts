import { STUDY_YEARS } from '../accounts';
import type { Kit } from '../api/catalog';
import type { Catalog } from '../catalog/catalog';
import type { Piastres } from '../money';
import type { Line } from './lines';
import { priceLines } from './pricing';

/** Every study year with its kits, which may be none; the user's own year comes first. */
export function kitsByYear(kits: readonly Kit[], ownYear: number | null): { year: number; kits: Kit[] }[] {
  return [...STUDY_YEARS]
    .sort((a, b) => Number(b === ownYear) - Number(a === ownYear))
    .map((year) => ({ year, kits: kits.filter((kit) => kit.studyYear === year) }));
}

/** What adding the lines would bring: sold-out ones count, discontinued ones don't. */
export function summariseKit(catalog: Catalog, items: readonly Line[]): { count: number; total: Piastres } {
  const { lines, total } = priceLines(catalog, items);
  return { count: lines.filter((line) => line.onSale).length, total };
}

export function isKitInCart(catalog: Catalog, items: readonly Line[], cart: readonly Line[]): boolean {
  const inCart = new Set(cart.map((line) => line.variantId));
  const onSale = priceLines(catalog, items).lines.filter((line) => line.onSale);
  return onSale.length > 0 && onSale.every((line) => inCart.has(line.variantId));
}
