import { contract, type Answer, type RouteKey, type Sent } from '@dental/core/api/contract';
import { fillPath, splitRoute, type Route } from '@dental/core/api/route';
import { REFUSALS, refusalsOf, type RefusalBody } from '@dental/core/api/refusals';

export type Input<K extends RouteKey> = Partial<Sent<K>> & {
  form?: FormData;
  headers?: Record<string, string>;
};

async function readRefusal(key: RouteKey, response: Response): Promise<RefusalBody> {
  const body = (await response.json()) as RefusalBody;
  if (!refusalsOf(contract[key] as Route).includes(body.error))
    throw new Error(`${key} does not declare ${body.error}`);
  REFUSALS[body.error].details.parse(body);
  return body;
}

/** Calls a server over HTTP as one user, and holds every answer to the contract. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  send<K extends RouteKey>(key: K, input: Input<K> = {}): Promise<Response> {
    const { params, query, body, form, headers } = input as Input<K> &
      Partial<Record<'params' | 'query' | 'body', never>>;
    const { method, path } = splitRoute(key);
    return fetch(`${this.url}${fillPath(path, params)}?${new URLSearchParams(query)}`, {
      method,
      body: form ?? JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  async call<K extends RouteKey>(key: K, input?: Input<K>): Promise<Answer<K>> {
    const response = await this.send(key, input);
    if (!response.ok) throw new Error(`${key} answered ${response.status}: ${await response.text()}`);
    const route: Route = contract[key];
    return route.response?.parse(await response.json()) as Answer<K>;
  }

  async refused<K extends RouteKey>(key: K, input?: Input<K>): Promise<RefusalBody & { http: number }> {
    const response = await this.send(key, input);
    if (response.ok) throw new Error(`${key} should have been refused`);
    return { ...(await readRefusal(key, response)), http: response.status };
  }

  /** "ok", or the refusal's code: for races, where either may come. */
  async outcome<K extends RouteKey>(key: K, input?: Input<K>): Promise<string> {
    const response = await this.send(key, input);
    return response.ok ? response.arrayBuffer().then(() => 'ok') : (await readRefusal(key, response)).error;
  }
}
