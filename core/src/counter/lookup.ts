import { cleanTyped } from '../digits';
import { parseIdentifier } from '../identifier';
import { matchName, nameWords } from './names';

const SHORTEST_PART = 3;

interface Sought {
  code: string;
  name: string | null;
  /** The customer's number or address. */
  contact: string | null;
}

/** The orders with the text in their code, name, number or address, then those whose name only sounds like it. */
export function matchOrders<Order extends Sought>(
  text: string,
  orders: readonly Order[],
): { order: Order; soundsAlike: boolean }[] {
  const words = nameWords(text);
  const part = cleanTyped(text).toLowerCase().replace(/\s/g, '');
  const typedContact =
    parseIdentifier(text) ?? (/^[\d()+-]+$/.test(part) ? part.replace(/^00(?=201)|\D/g, '') : part);
  return orders
    .flatMap((order) => {
      const { code, name, contact } = order;
      const isInCode = part.length >= SHORTEST_PART && code.toLowerCase().includes(part);
      // An address counts only from its start, or "Mai" would find everyone at Gmail.
      const isInContact =
        typedContact.length >= SHORTEST_PART &&
        (contact?.startsWith('+') ? contact.includes(typedContact) : contact?.startsWith(typedContact));
      const by = isInCode || isInContact ? 'spelling' : matchName(words, name ?? '');
      return by ? [{ order, soundsAlike: by === 'sound' }] : [];
    })
    .sort((a, b) => Number(a.soundsAlike) - Number(b.soundsAlike));
}
