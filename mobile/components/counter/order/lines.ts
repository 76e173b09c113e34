import type { Order, OrderLine } from '@dental/core/api/orders';

export function unitsToPack(line: OrderLine): number {
  return line.qty - line.shortQty;
}

export function linesToPack(order: Order): OrderLine[] {
  return order.lines.filter((line) => unitsToPack(line) > 0);
}
