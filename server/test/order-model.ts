import type { OrderStatus } from '@dental/core/orders/status';

interface ModelLine {
  price: number;
  qty: number;
  missing: number;
  declined: number;
  /** Missing units that a count has already taken off the books. */
  gone: number;
  isPicked?: boolean;
}

export interface ModelOrder {
  status: OrderStatus;
  slot: string;
  lines: Map<number, ModelLine>;
}

const sum = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);
const left = (line: ModelLine): number => line.qty - line.missing - line.declined;

/** The ordering rules at their plainest, sharing no code with the server. A method answers "ok" or a refusal's code. */
export class ShopModel {
  readonly orders = new Map<string, ModelOrder>();
  readonly prices = new Map<number, number>();
  readonly onHand = new Map<number, number>();

  constructor(private readonly capacity: number) {}

  isOpen = ({ status }: ModelOrder): boolean => ['placed', 'preparing', 'ready'].includes(status);

  total = ({ lines }: ModelOrder): number => sum([...lines.values()].map((line) => line.price * left(line)));

  booked(slot: string): number {
    return [...this.orders.values()].filter((order) => order.slot === slot && order.status !== 'cancelled')
      .length;
  }

  private holds(variantId: number): ModelLine[] {
    return [...this.orders.values()].filter(this.isOpen).flatMap(({ lines }) => lines.get(variantId) ?? []);
  }

  reserved(variantId: number): number {
    return sum(this.holds(variantId).map(({ qty }) => qty));
  }

  private remove(variantId: number, units: number): void {
    this.onHand.set(variantId, Math.max(0, this.onHand.get(variantId)! - units));
  }

  place(id: string, slot: string, wanted: Map<number, number>): string {
    if (this.booked(slot) >= this.capacity) return 'slot_full';
    const order: ModelOrder = { status: 'placed', slot, lines: new Map() };
    const outcome = this.change(order, wanted, false);
    if (outcome === 'ok') this.orders.set(id, order);
    return outcome;
  }

  change(order: ModelOrder, wanted: Map<number, number>, isStaff: boolean): string {
    if (!isStaff && order.status !== 'placed') return 'wrong_status';
    const growing = [...wanted]
      .map(([id, qty]) => ({ id, by: qty - (order.lines.get(id)?.qty ?? 0) }))
      .filter(({ by }) => by > 0);
    if (growing.some(({ id }) => order.lines.has(id) && order.lines.get(id)!.price !== this.prices.get(id)))
      return 'price_changed';
    if (growing.some(({ id, by }) => by > this.onHand.get(id)! - this.reserved(id))) return 'stock_short';

    for (const id of new Set([...order.lines.keys(), ...wanted.keys()])) {
      const old = order.lines.get(id) ?? {
        price: this.prices.get(id)!,
        qty: 0,
        missing: 0,
        declined: 0,
        gone: 0,
      };
      const qty = wanted.get(id) ?? 0;
      const missing = Math.min(old.missing, qty);
      const gone = Math.min(old.gone, missing);
      this.remove(id, old.missing - old.gone - (missing - gone));
      if (qty === 0) order.lines.delete(id);
      else
        order.lines.set(id, {
          ...old,
          isPicked: old.isPicked && qty <= old.qty,
          qty,
          missing,
          gone,
          declined: Math.min(old.declined, qty - missing),
        });
    }
    return 'ok';
  }

  short(order: ModelOrder, variantId: number, reason: 'missing' | 'declined', units: number): string {
    const line = order.lines.get(variantId)!;
    if (left({ ...line, [reason]: units }) < 0) return 'invalid_input';
    if (reason === 'missing' && units !== line.missing) {
      const owed = sum(this.holds(variantId).map(({ qty, gone }) => qty - gone));
      line.gone = Math.min(units, line.gone + Math.max(0, owed - this.onHand.get(variantId)!));
    }
    if (units < line[reason]) line.isPicked = false;
    line[reason] = units;
    return 'ok';
  }

  count(variantId: number, units: number): string {
    this.onHand.set(variantId, units);
    for (const line of this.holds(variantId)) line.gone = line.missing;
    return 'ok';
  }

  takeOut(variantId: number, units: number): string {
    if (units > this.onHand.get(variantId)!) return 'invalid_input';
    this.remove(variantId, units);
    return 'ok';
  }

  takeOffSale(variantId: number): string {
    const inBags = this.holds(variantId).filter(({ isPicked, missing }) => isPicked || missing > 0);
    return this.count(variantId, Math.min(this.onHand.get(variantId)!, sum(inBags.map(left))));
  }

  move(order: ModelOrder, slot: string): string {
    if (slot !== order.slot && this.booked(slot) >= this.capacity) return 'slot_full';
    order.slot = slot;
    return 'ok';
  }

  setStatus(order: ModelOrder, status: OrderStatus): string {
    if (status === 'ready' && this.total(order) === 0) return 'wrong_status';
    order.status = status;
    if (status === 'ready') for (const line of order.lines.values()) line.isPicked = true;
    if (this.isOpen(order)) return 'ok';
    for (const [id, line] of order.lines)
      this.remove(id, (status === 'collected' ? left(line) : 0) + line.missing - line.gone);
    return 'ok';
  }
}
