import type { Answer, RouteKey } from '@dental/core/api/contract';
import type { Client, Input } from './client';

/** Polls as the app does: it offers a route's last tag whatever the input, account or instance. */
export class Watcher {
  /** Of the last poll. */
  status = 0;
  private readonly last = new Map<RouteKey, { etag: string; answer: unknown }>();

  async poll<K extends RouteKey>(client: Client, key: K, input: Input<K> = {}): Promise<Answer<K>> {
    const headers = { 'if-none-match': this.last.get(key)?.etag ?? '' };
    const response = await client.send(key, { ...input, headers });
    this.status = response.status;
    if (response.ok)
      this.last.set(key, { etag: response.headers.get('etag') ?? '', answer: await response.json() });
    else if (response.status !== 304) throw new Error(`${key} answered ${response.status}`);
    return this.last.get(key)?.answer as Answer<K>;
  }
}
