import type { Order } from '@dental/core/api/orders';
import type { Piastres } from '@dental/core/money';
import type { Phone } from './phone';

// What staff do on screen, from the queue to the handover.

/** From the queue, on the tab that lists the order. */
export async function openAtCounter(staff: Phone, { code }: Pick<Order, 'code'>): Promise<void> {
  await staff.tap(new RegExp(code));
}

export async function startOrder(staff: Phone): Promise<void> {
  await staff.tap(staff.t('counter.start'));
  await staff.sees(staff.button(staff.t('counter.ready')));
}

export async function markReady(staff: Phone): Promise<void> {
  await staff.tap(staff.t('counter.tickAll'));
  await staff.tap(staff.t('counter.ready'));
  await staff.sees(staff.button(staff.t('counter.cash')));
}

/** Takes exactly the total. */
export async function collectOrder(staff: Phone): Promise<void> {
  await staff.tap(staff.t('counter.cash'));
  await staff.tap(staff.t('counter.collect'));
  await staff.seesNo(staff.button(staff.t('counter.collect')));
}

export async function seesChange(staff: Phone, change: Piastres): Promise<void> {
  const figure = staff.page.getByRole('status').filter({ hasText: staff.t('counter.collected') });
  await staff.sees(figure.filter({ hasText: staff.locale.price(change) }));
}
