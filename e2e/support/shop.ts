import type { Locator } from 'playwright-core';
import type { Phone } from './phone';

/** The product cards on screen, from the top down. A virtualised list keeps them in any order. */
export async function cardsInOrder(phone: Phone): Promise<Locator[]> {
  const cards = await phone.button(/EGP|ج\.م/).all();
  const tops = await Promise.all(cards.map(async (card) => (await card.boundingBox())?.y ?? Infinity));
  return cards
    .map((card, index) => ({ card, top: tops[index]! }))
    .sort((a, b) => a.top - b.top)
    .map(({ card }) => card);
}

export async function searchFor(phone: Phone, query: string): Promise<void> {
  await phone.field(phone.t('search.title')).fill(query);
  await phone.page.keyboard.press('Enter');
}

export function cartButton(phone: Phone, count: number): Locator {
  return phone.button(phone.t('browse.cart', { items: phone.t('common.items', { count }) }));
}
