import type { ClosingSheet } from '@dental/core/api/counter';
import { leftToRight } from '@dental/core/language';
import { fromDecimal } from '@dental/core/money';
import type { Locale } from '@/i18n/use-locale';
import { correctionText, differenceText, itemName, shortsText, workerText } from '../wording';
import type { Paper, PaperRow } from './paper';

type Ended = ClosingSheet['noShows'][number];
type Collected = ClosingSheet['collected'][number];

function orderRow(locale: Locale, order: Ended, amount: string, details: string[] = []): PaperRow {
  const { list, time, price } = locale;
  return {
    orderId: order.id,
    label: list([leftToRight(order.code), order.customerName].filter(Boolean)),
    details: [list([time(order.when.time), workerText(locale, order.by)]), ...details],
    value: price(amount),
  };
}

function differenceRow(locale: Locale, order: Collected): PaperRow {
  const { t, price } = locale;
  const details = [
    t('closing.keptOf', { kept: price(order.cashReceived), total: price(order.totalEgp) }),
    ...(order.cashNote ? [order.cashNote] : []),
    ...order.corrections.map((correction) => correctionText(locale, correction)),
  ];
  const value = differenceText(locale, fromDecimal(order.cashReceived) - fromDecimal(order.totalEgp));
  return { ...orderRow(locale, order, order.cashReceived, details), value, standsOut: true };
}

/** The closing sheet, for the screen and the printer alike. Empty sections are left out. */
export function closingPaper(locale: Locale, sheet: ClosingSheet): Paper {
  const { t, price, number, list, day } = locale;
  const difference = fromDecimal(sheet.differenceEgp);
  const sections = {
    summary: [
      { label: t('closing.cash'), value: price(sheet.cashEgp) },
      { label: t('closing.collected'), value: number(sheet.collected.length) },
      { label: t('closing.expected'), value: price(sheet.totalEgp) },
      {
        label: t('closing.difference'),
        value: differenceText(locale, difference),
        standsOut: difference !== 0,
      },
    ],
    byWorker: sheet.workers.map((worker) => ({
      label: workerText(locale, worker.name),
      details: [t('counter.orders', { count: worker.orders })],
      value: price(worker.cashEgp),
    })),
    differences: sheet.collected
      .filter((order) => order.cashReceived !== order.totalEgp || order.corrections.length > 0)
      .map((order) => differenceRow(locale, order)),
    shorts: sheet.shorts.map((line) => ({
      label: itemName(locale, line),
      details: [list([leftToRight(line.code), leftToRight(line.sku), shortsText(locale, line)])],
      value: price(line.valueEgp),
    })),
    noShows: sheet.noShows.map((order) => orderRow(locale, order, order.totalEgp)),
    cancelled: sheet.cancelled.map((order) => orderRow(locale, order, order.totalEgp, [order.reason])),
    collected: sheet.collected.map((order) => orderRow(locale, order, order.cashReceived)),
  } satisfies Record<string, PaperRow[]>;
  return {
    title: t('closing.title'),
    facts: [`${day(sheet.date)} ${number(sheet.date.slice(0, 4))}`],
    blanks: [t('closing.counted'), t('closing.signature')],
    sections: Object.entries(sections)
      .filter(([, rows]) => rows.length > 0)
      .map(([name, rows]) => ({ title: t(`closing.${name as keyof typeof sections}`), rows })),
  };
}
