import { unescape } from 'node:querystring';
import type { Settings } from '../settings';
import type { Deliver } from './code-sender';
import { SendFailure } from './send-failure';

/** How gateways say no under a 2xx status. `SMS_SUCCESS` takes their place. */
const ERRORS_IN_A_BODY = [
  /^\s*(err|fail)/i, // Error "No route found"
  /"(status|state|result)"\s*:\s*"(err|fail|reject)/i, // {"state": "Failed"}
  /"(success|ok)"\s*:\s*false/i,
  /"error"\s*:\s*(true|"[^"]|\{\s*")/i, // {"error": "no credit"}
];
const LONGEST_ANSWER_SHOWN = 300;

type Fill = (template: string, encode?: (value: string) => string) => string;

function fillerFor(to: string, typed: string): Fill {
  // Buffer mends half a surrogate pair, which can't be encoded.
  const text = Buffer.from(typed).toString();
  const values = {
    to,
    digits: to.slice(1),
    text,
    hex: Buffer.from(text, 'utf16le').swap16().toString('hex'),
  };
  return (template, encode = String) =>
    template.replace(/\{(to|digits|text|hex)\}/g, (_, name: keyof typeof values) => encode(values[name]));
}

/** `fetch` refuses an address with a user and password in it, so they become a header. */
function takeCredentials(url: URL): Record<string, string> {
  if (!url.username && !url.password) return {};
  const pair = unescape(`${url.username}:${url.password}`);
  url.username = url.password = '';
  return { authorization: `Basic ${Buffer.from(pair).toString('base64')}` };
}

function requestFor(template: string, { SMS_METHOD, SMS_JSON }: Settings, fill: Fill): [URL, RequestInit] {
  const url = new URL(fill(template, encodeURIComponent));
  const headers = takeCredentials(url);
  if (SMS_JSON) {
    const body = fill(SMS_JSON, (value) => JSON.stringify(value).slice(1, -1));
    return [url, { method: 'POST', headers: { ...headers, 'content-type': 'application/json' }, body }];
  }
  const body = SMS_METHOD === 'POST' ? new URLSearchParams(url.search) : undefined;
  if (body) url.search = '';
  return [url, { method: SMS_METHOD, headers, body }];
}

export function smsDelivery(template: string, settings: Settings): Deliver {
  const { SEND_TIMEOUT_MS, SMS_SUCCESS } = settings;
  return async (to, { text }) => {
    const [url, request] = requestFor(template, settings, fillerFor(to, text));
    const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
    const unanswered = (error: Error & { cause?: { code?: string } }): never => {
      const message = `The SMS gateway did not answer (${error.cause?.code ?? error.name})`;
      throw new SendFailure(message, { mayStillArrive: signal.aborted });
    };
    // A redirect would hand the code and the gateway's key to another host.
    const response = await fetch(url, { ...request, signal, redirect: 'manual' }).catch(unanswered);
    const body = await response.text().catch(unanswered);
    const answer = body.slice(0, LONGEST_ANSWER_SHOWN);
    if (!response.ok) throw new SendFailure(`The SMS gateway answered ${response.status}`, { answer });
    if (SMS_SUCCESS ? !body.includes(SMS_SUCCESS) : ERRORS_IN_A_BODY.some((error) => error.test(body)))
      throw new SendFailure(`The SMS gateway answered ${response.status}, but not with success`, { answer });
  };
}
