import type { SlotTime } from '@dental/core/api/branch';
import type { Item, PickList } from '@dental/core/api/counter';
import type { Order } from '@dental/core/api/orders';
import type { Catalog } from '@dental/core/catalog/catalog';
import { linesToPack } from '@dental/core/counter/packing';
import { byShelf } from '@dental/core/counter/shelves';
import { leftToRight } from '@dental/core/language';
import { amendmentsOf } from '@dental/core/orders/amendments';
import { unitsLeft } from '@dental/core/orders/lines';
import { isOpen } from '@dental/core/orders/status';
import { amendmentWords } from '@/components/orders/amendment-words';
import type { Locale } from '@/i18n/use-locale';
import { itemCode, itemName, shortsText } from '../wording';
import type { Paper, PaperSection } from './paper';

function checklist<Line extends Item>(
  locale: Locale,
  catalog: Catalog | null,
  lines: Line[],
  describe: (line: Line) => { qty: number; detail: string },
): PaperSection[] {
  return byShelf(catalog, lines).map((shelf) => ({
    title: shelf.category ? locale.name(shelf.category) : '',
    isChecklist: true,
    rows: shelf.lines.map((line) => {
      const { qty, detail } = describe(line);
      const details = [locale.list([itemCode(line), detail])];
      return { label: itemName(locale, line), details, value: locale.number(qty) };
    }),
  }));
}

function paymentText({ t, price }: Locale, { status, totalEgp, cashReceived }: Order): string {
  if (isOpen(status)) return `${t('counter.due')}: ${price(totalEgp)}`;
  return cashReceived === null ? t(`status.${status}`) : `${t('counter.paid')}: ${price(cashReceived)}`;
}

/** Goes on the bag, where other customers can see it, so it carries no number or address. */
export function packingSlip(locale: Locale, catalog: Catalog | null, order: Order): Paper {
  const { t, slot, price } = locale;
  const rows = checklist(locale, catalog, linesToPack(order.lines), (line) => ({
    qty: unitsLeft(line),
    detail: price(line.priceSnapshot),
  })).flatMap((shelf) => shelf.rows);
  const shorts = order.lines
    .filter((line) => line.shortQty > 0)
    .map((line) => ({ label: itemName(locale, line), value: shortsText(locale, line) }));
  const changes = amendmentsOf(order)
    .filter(({ kind }) => kind !== 'missing')
    .map((amendment) => ({ label: amendmentWords(locale, amendment), value: '' }));
  return {
    title: leftToRight(order.code),
    facts: [order.customer?.name || t('counter.noName'), slot(order.slot), paymentText(locale, order)],
    sections: [
      // In shelf order but without the shelves' names, which would take a kit on to a second sheet.
      { title: t('common.items', { count: rows.length }), isChecklist: true, rows },
      ...(shorts.length > 0 ? [{ title: t('closing.shorts'), rows: shorts }] : []),
      ...(changes.length > 0 ? [{ title: t('counter.event_changed'), rows: changes }] : []),
    ],
  };
}

export function pickListPaper(
  locale: Locale,
  catalog: Catalog | null,
  list: PickList,
  slot?: SlotTime,
): Paper {
  const orders = (count: number): string => locale.t('counter.orders', { count });
  return {
    title: locale.t('counter.pickList'),
    facts: [slot ? locale.slot(slot) : locale.day(list.date), orders(list.orderCount)],
    sections: checklist(locale, catalog, list.lines, (line) => ({
      qty: line.qty,
      detail: orders(line.orders),
    })),
  };
}
