import { unescape } from 'node:querystring';
import type { Settings } from '../settings';
import type { Deliver } from './code-sender';

function fill(template: string, values: Record<string, string>): URL {
  return new URL(
    template.replace(/\{(to|digits|text)\}/g, (_, name: string) => encodeURIComponent(values[name] ?? '')),
  );
}

/** `fetch` refuses an address with a user and password in it, so they become a header. */
function takeCredentials(url: URL): Record<string, string> {
  if (!url.username && !url.password) return {};
  const pair = unescape(`${url.username}:${url.password}`);
  url.username = url.password = '';
  return { authorization: `Basic ${Buffer.from(pair).toString('base64')}` };
}

export function smsDelivery(template: string, { SMS_METHOD: method, SEND_TIMEOUT_MS }: Settings): Deliver {
  return async (to, { text }) => {
    // Buffer mends half a surrogate pair, which can't be encoded.
    const url = fill(template, { to, digits: to.slice(1), text: Buffer.from(text).toString() });
    const headers = takeCredentials(url);
    const body = method === 'POST' ? new URLSearchParams(url.search) : undefined;
    if (body) url.search = '';
    const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
    // A redirect would hand the code and the gateway's key to another host.
    const response = await fetch(url, { method, headers, body, signal, redirect: 'manual' }).catch(
      (error: Error & { cause?: { code?: string } }) => {
        throw new Error(`The SMS gateway did not answer (${error.cause?.code ?? error.name})`);
      },
    );
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  };
}
