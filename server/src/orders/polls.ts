import { isStaff } from '@dental/core/accounts';
import type { FastifyReply } from 'fastify';
import type { User } from '../db/tables/accounts';
import type { Page } from '../db/page';
import { sha256 } from '../hash';
import { packAnswer, sendPacked } from '../http/small-answers';
import { viewInOneState } from './consistent-view';
import type { OrderRow } from '../db/tables/orders';

const MOST_TAGS = 10_000;

/**
 * Tells a customer that their orders have not changed without reading the lines and history. What a customer sees
 * follows from their own row and the orders' rows, whose stamps stand for the rest.
 */
export class OrderPolls {
  private readonly tagByRows = new Map<string, string>();

  async answer<Rows extends OrderRow | Page<OrderRow>, View extends object>(
    { user, reply }: { user: User; reply: FastifyReply },
    read: () => Promise<Rows>,
    view: (rows: Rows) => Promise<View>,
  ): Promise<FastifyReply> {
    const rows = await read();
    const hashOf = (orders: Rows): string => sha256(JSON.stringify([user, orders]));
    const etag = this.tagByRows.get(hashOf(rows));
    if (etag && etag === reply.request.headers['if-none-match'])
      return reply.code(304).header('etag', etag).send();

    const viewed = await viewInOneState(rows, read, view);
    const packed = packAnswer(viewed.answer);
    // Staff also see other people's names, which can change by themselves.
    if (!isStaff(user.role)) this.remember(hashOf(viewed.rows), packed.etag);
    return sendPacked(reply, packed);
  }

  private remember(hash: string, etag: string): void {
    if (this.tagByRows.size >= MOST_TAGS) this.tagByRows.clear();
    this.tagByRows.set(hash, etag);
  }
}
