import { cleanTyped } from './digits';

export type Channel = 'sms' | 'email';

const EGYPTIAN_MOBILE = /^(?:(?:\+|00)?20)?0?(1[0125]\d{8})$/;
const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]{1,64}@(?:[a-z0-9-]{1,63}\.)+[a-z][a-z0-9-]{1,62}$/;
const LONGEST_EMAIL = 254;

/** The one spelling of an account's name: "+201012345678" or a lower-case address. */
export function parseIdentifier(text: string): string | null {
  const typed = cleanTyped(text).toLowerCase();
  if (typed.includes('@')) return typed.length <= LONGEST_EMAIL && EMAIL.test(typed) ? typed : null;
  const number = EGYPTIAN_MOBILE.exec(typed.replace(/[\s().\u2010-\u2015-]/g, ''))?.[1];
  return number ? `+20${number}` : null;
}

export function channelOf(identifier: string): Channel {
  return identifier.includes('@') ? 'email' : 'sms';
}

/** A number as Egyptians write it, "010 1234 5678"; an address stays as it is. */
export function formatIdentifier(identifier: string): string {
  return identifier.replace(/^\+20(\d{2})(\d{4})(\d{4})$/, '0$1 $2 $3');
}
