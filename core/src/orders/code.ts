import { cleanTyped } from '../digits';

/** No pair that looks alike: 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V each keep one member at most. */
export const ORDER_CODE_ALPHABET = '23456789ACDEFHJKMNPRTUWXY';
export const ORDER_CODE_LENGTH = 6;

const ORDER_CODE = new RegExp(`^[${ORDER_CODE_ALPHABET}]{${ORDER_CODE_LENGTH}}$`);

export function parseOrderCode(text: string): string | null {
  const code = cleanTyped(text).replace(/[\s-]/g, '').toUpperCase();
  return ORDER_CODE.test(code) ? code : null;
}
