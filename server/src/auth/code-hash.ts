import { randomInt } from 'node:crypto';
import { sha256 } from '../hash';

export function randomCode(digits: number): string {
  return String(randomInt(10 ** digits)).padStart(digits, '0');
}

export function codeHash(identifier: string, code: string): string {
  return sha256(`${identifier} ${code}`);
}
