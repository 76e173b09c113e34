import type { Locator } from 'playwright-core';
import type { Phone } from './phone';

export function productCards(phone: Phone): Locator {
  return phone.button(/EGP|ج\.م/);
}

export async function topResults(phone: Phone, count: number): Promise<string[]> {
  return (await productCards(phone).allTextContents()).slice(0, count);
}

export async function searchFor(phone: Phone, query: string): Promise<void> {
  await phone.field(phone.t('search.title')).fill(query);
  await phone.page.keyboard.press('Enter');
}

export function cartButton(phone: Phone, count: number): Locator {
  return phone.button(phone.t('browse.cart', { count }));
}

export function cartTab(phone: Phone, count: number): Locator {
  return phone.control('tab', phone.t('browse.cart', { count }));
}
