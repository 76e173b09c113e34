import { line as lineSchema, uuid } from '@dental/core/api/fields';
import type { Order } from '@dental/core/api/orders';
import { quantitiesOf } from '@dental/core/orders/lines';
import { z } from 'zod';
import { accountStore } from './account-store';
import { removeFromCart } from './cart';

const addition = z.object({
  orderId: uuid,
  /** The units that leave the cart once they are in the order. */
  fromCart: z.array(lineSchema),
  /** The lines of the order that will show that they are. */
  grown: z.array(lineSchema),
});

/** Cart lines on their way into an order. It outlives a lost reply and a restart, so that they aren't added twice. */
export const cartAddition = accountStore<z.output<typeof addition> | null>('cart-addition', {
  schema: addition.nullable(),
  initial: null,
});

export function settleCartAddition(openOrders: Order[]): void {
  const pending = cartAddition.get();
  const order = openOrders.find(({ id }) => id === pending?.orderId);
  if (!pending || !order) return;
  const ordered = quantitiesOf(order.lines);
  if (pending.grown.some(({ variantId, qty }) => ordered.get(variantId) !== qty)) return;
  cartAddition.set(null);
  removeFromCart(pending.fromCart);
}
