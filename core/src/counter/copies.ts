import type { Answer } from '../api/contract';
import {
  MAX_LOOKUP_RESULTS,
  type CounterOrder,
  type Lookup,
  type QueueEntry,
  type QueueTab,
} from '../api/counter';
import { groupBy } from '../group-by';
import { matchOrders } from './lookup';
import { linesToPack } from './packing';
import { parseCodeAtEnd, parseScannedCode } from './scanned-code';

// The queue and its lookup as the server would answer them, from the orders that a device holds.

function toEntry(order: CounterOrder): QueueEntry {
  const { id, code, status, slot, totalEgp, overdue } = order;
  const lines = linesToPack(order.lines);
  return {
    id,
    code,
    status,
    slot,
    totalEgp,
    overdue,
    customerName: order.customer?.name ?? '',
    lineCount: lines.length,
    pickedCount: lines.filter((line) => line.picked).length,
    shortOfStock: order.shortages.length > 0,
    otherBags: order.otherBags.length,
  };
}

export function queueAmong(all: readonly CounterOrder[], tab: QueueTab, today: string): Answer<'GET /queue'> {
  const on = (shown: QueueTab): CounterOrder[] => all.filter(({ status }) => status === shown);
  const orders = on(tab).map(toEntry);
  const bySlot = groupBy(orders, ({ slot }) => slot.start);
  return {
    orders,
    next: null,
    counts: {
      placed: on('placed').length,
      preparing: on('preparing').length,
      ready: on('ready').length,
      unpack: 0,
    },
    slots: [...bySlot.values()].flatMap((inSlot) =>
      inSlot[0] ? { slot: inSlot[0].slot, orders: inSlot.length } : [],
    ),
    shortOfStock: all.filter(({ shortages }) => shortages.length > 0).map(({ code }) => code),
    today,
  };
}

export function lookUpAmong(all: readonly CounterOrder[], text: string): Lookup {
  const sought = all.map((order) => ({ ...order, name: null, contact: null, ...order.customer }));
  const withCode = (code: string | null): typeof sought => sought.filter((order) => order.code === code);
  const exact = withCode(parseScannedCode(text));
  const matches = exact.length > 0 ? [] : matchOrders(text, sought);
  const coded = matches.length > 0 || exact.length > 0 ? exact : withCode(parseCodeAtEnd(text));
  return {
    orders: [...coded.map((order) => ({ order, soundsAlike: false })), ...matches]
      .slice(0, MAX_LOOKUP_RESULTS)
      .map(({ order, soundsAlike }) => ({ ...toEntry(order), soundsAlike })),
    isCode: coded.length > 0,
    hasMore: matches.length > MAX_LOOKUP_RESULTS,
  };
}
