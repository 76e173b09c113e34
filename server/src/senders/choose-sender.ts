import { isProduction, type Settings } from '../settings';
import type { CodeSender } from './code-sender';
import { localSender } from './local-sender';

export function chooseSender(settings: Settings): CodeSender {
  if (isProduction(settings)) throw new Error('A production server needs a real sender for sign-in codes.');
  return localSender(console.log);
}
