import { contract, type Answer, type RouteKey, type Sent } from '@dental/core/api/contract';
import { fillPath, splitRoute, type RefusalBody, type Route } from '@dental/core/api/route';

export type Input<K extends RouteKey> = Partial<Sent<K>> & {
  form?: FormData;
  headers?: Record<string, string>;
};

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
    return { ...((await response.json()) as RefusalBody), http: response.status };
  }

  /** "ok", or the refusal's code: for races, where either may come. */
  async outcome<K extends RouteKey>(key: K, input?: Input<K>): Promise<string> {
    const response = await this.send(key, input);
    const body = await response.text();
    return response.ok ? 'ok' : (JSON.parse(body) as RefusalBody).error;
  }
}
