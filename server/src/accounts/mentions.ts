import { channelOf } from '@dental/core/identifier';
import type { User } from '../db/tables/accounts';

const BLANK = '…';
const MARKS = '\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069';
const BETWEEN_DIGITS = `[\\s().\\-${MARKS}]*`;

function literally(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
}

function inAnyScript(digits: string): string {
  const scripts = (digit: number): string => `[${digit}${String.fromCharCode(0x660 + digit, 0x6f0 + digit)}]`;
  return [...digits].map(Number).map(scripts).join(BETWEEN_DIGITS);
}

function numberPattern(identifier: string): string {
  const optional = (digits: string): string => `(?:${inAnyScript(digits)}${BETWEEN_DIGITS})?`;
  return `\\+?${optional('00')}${optional('20')}${optional('0')}${inAnyScript(identifier.replace('+20', ''))}`;
}

/** Whole words only, though Arabic joins "and", "to" and "with" to the name that follows. */
function namePattern(name: string): string {
  return `(?<=(?:^|[^\\p{L}\\p{N}])[ولب]{0,2})${name.split(/\s+/).map(literally).join('\\s+')}(?![\\p{L}\\p{N}])`;
}

/**
 * Gives a function that takes a user's full name, and their number or address in any spelling, out of a text. A name
 * of one word could be anybody's, or no name at all, so it stays.
 */
export function mentionRemover({ name, authId }: Pick<User, 'name' | 'authId'>): (text: string) => string {
  const contact = channelOf(authId) === 'sms' ? numberPattern(authId) : literally(authId);
  const mention = new RegExp(/\s/.test(name) ? `${contact}|${namePattern(name)}` : contact, 'giu');
  return (text) => text.replace(mention, BLANK);
}
