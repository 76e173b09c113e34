import type { Order } from '@dental/core/api/orders';
import type { CartLine } from '@dental/core/cart';
import type { Line } from '@dental/core/orders/lines';
import type { Locator } from 'playwright-core';
import type { Account, TestBranch } from '../../server/test/branch';
import { openPhone, type Phone, type PhoneOptions } from './phone';

export const COTTON = 'DS001-01';

/** A signed-in customer on the Cart tab, with the lines that an earlier visit left there. */
export async function openCart(
  branch: TestBranch,
  account: Account,
  lines: Line[],
  options: PhoneOptions = {},
): Promise<Phone> {
  const cart = lines.map((line): CartLine => ({ ...line, source: 'manual' }));
  const localStorage = Object.entries({
    session: { token: account.token, profile: account.profile },
    'account:cart': { [account.profile.id]: cart },
  }).map(([name, state]) => ({ name: `store:${name}`, value: JSON.stringify({ state, version: 1 }) }));
  const storageState = { cookies: [], origins: [{ origin: branch.url, localStorage }] };
  return openPhone(branch, { path: 'cart', storageState, ...options });
}

/** The cart as the device has saved it; the list on screen holds only the lines in view. */
export async function savedCartLines(phone: Phone): Promise<CartLine[]> {
  const saved = await phone.page.evaluate(() => localStorage.getItem('store:account:cart'));
  const byAccount: Record<string, CartLine[]> = JSON.parse(saved ?? '{"state":{}}').state;
  return Object.values(byAccount).flat();
}

export async function savedCart(phone: Phone): Promise<Line[]> {
  return (await savedCartLines(phone)).map(({ variantId, qty }) => ({ variantId, qty }));
}

/** A slot's box, whatever it says about its places. */
export function slotAt(phone: Phone, time: string): Locator {
  return phone.control('radio', new RegExp(`^${phone.locale.time(time).replace('\u00a0', '\\s')}`));
}

export function earliestSlot(phone: Phone): Locator {
  return phone.button(new RegExp(phone.t('checkout.earliest')));
}

/** From the cart to Review, for a slot of today. */
export async function reviewFor(phone: Phone, time: string): Promise<void> {
  await phone.tap(phone.t('cart.choosePickup'));
  await phone.tap(slotAt(phone, time));
  await phone.tap(phone.t('checkout.review'));
  await phone.sees(phone.t('checkout.cash'));
}

/**
 * Holds back the app's news of stock and prices until it has pressed Place order, so that the server is
 * the first to know of a change.
 */
export async function keepInTheDark({ page }: Phone): Promise<void> {
  const placed = page.waitForRequest((request) => request.method() === 'POST');
  await page.context().route('**/stock*', (route) => placed.then(() => route.continue()));
}

export function seesPass(phone: Phone): Promise<void> {
  return phone.sees(phone.control('img', phone.t('orders.qr')));
}

export async function ordersOf(account: Account): Promise<Order[]> {
  return (await account.call('GET /orders')).orders;
}
