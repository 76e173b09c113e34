import { randomUUID } from 'node:crypto';
import { isStaff, type Role } from '@dental/core/accounts';
import type { Profile } from '@dental/core/api/accounts';
import type { Sent } from '@dental/core/api/contract';
import type { Order } from '@dental/core/api/orders';
import type { StockLevel } from '@dental/core/api/stock';
import { parseIdentifier } from '@dental/core/identifier';
import type { Language } from '@dental/core/language';
import type { Line } from '@dental/core/orders/lines';
import { inject, onTestFinished } from 'vitest';
import { grantRole } from '../src/auth/users';
import type { Context } from '../src/context';
import { change } from '../src/db/change';
import { localSender } from '../src/senders/local-sender';
import { createServer, type ServerParts } from '../src/server';
import { isLive, readSettings } from '../src/settings';
import { unitsOnSale } from '../src/stock/ledger';
import { Client } from './client';
import { OPENING_TIME } from './opening-time';
import { createStorage, type Storage } from './storage';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
    sampleShop: Storage['environment'];
  }
}

export const NOON = '2027-01-10T12:00:00+02:00';

export type Account = Client & { identifier: string; profile: Profile };

export function orderOf(lines: Line[], slotStart = NOON): Sent<'POST /orders'> {
  return { body: { id: randomUUID(), slotStart, lines } };
}

/** A real server on loopback with the starter catalog, a clock that the test sets, and its printed messages. */
export class TestBranch {
  now = Date.parse(OPENING_TIME);
  readonly printed: string[] = [];
  url = '';
  context!: Context;
  close!: () => Promise<void>;
  private accounts = 0;
  private ownManager: Promise<Account> | undefined;

  get guest(): Client {
    return new Client(this.url);
  }

  async start(environment: NodeJS.ProcessEnv, parts: Partial<ServerParts> = {}): Promise<void> {
    const settings = readSettings({ LOG_LEVEL: 'error', ...environment });
    const sender = localSender((line) => this.printed.push(line));
    const { app, context } = await createServer({ settings, sender, clock: () => this.now, ...parts });
    this.context = context;
    this.close = () => {
      const closed = app.close();
      app.server.closeAllConnections();
      return closed;
    };
    this.url = await app.listen({ host: '127.0.0.1', port: this.url ? Number(new URL(this.url).port) : 0 });
  }

  setTime(instant: string): void {
    this.now = Date.parse(instant);
  }

  lastCodeFor(identifier: string): string {
    const prefix = `Sign-in code for ${parseIdentifier(identifier)}: `;
    return this.printed.findLast((line) => line.startsWith(prefix))?.slice(prefix.length) ?? '';
  }

  async signIn(
    role: Role = 'student',
    { name = `Test ${role}`, studyYear = 2, language = 'en' as Language } = {},
  ): Promise<Account> {
    const identifier = `+2010${String(++this.accounts).padStart(8, '0')}`;
    if (isStaff(role)) await change(this.context, null, (current) => grantRole(current, identifier, role));
    await this.guest.call('POST /auth/request-code', { body: { identifier } });
    const { token } = await this.guest.call('POST /auth/verify', {
      body: { identifier, code: this.lastCodeFor(identifier) },
    });
    const client = new Client(this.url, token);
    const study = role === 'student' || role === 'dentist' ? { role, studyYear } : {};
    const profile = await client.call('PATCH /me', { body: { name, language, ...study } });
    return Object.assign(client, { identifier, profile });
  }

  manager(): Promise<Account> {
    return (this.ownManager ??= this.signIn('manager'));
  }

  /** The id of a SKU's variant, first counted to `onHand` if that is given. */
  async variant(sku: string, onHand?: number): Promise<number> {
    const { id } = await this.context.db
      .selectFrom('variants')
      .select('id')
      .where('sku', '=', sku)
      .executeTakeFirstOrThrow();
    if (onHand !== undefined)
      await (await this.manager()).call('PUT /admin/stock', { body: { variantId: id, onHand } });
    return id;
  }

  async stockOf(variantId: number): Promise<Omit<StockLevel, 'variantId'>> {
    const row = await this.context.db
      .selectFrom('stock')
      .select(['onHand', 'reserved'])
      .where('variantId', '=', variantId)
      .executeTakeFirstOrThrow();
    return { ...row, stock: unitsOnSale(row) };
  }

  async bookedAt(start: string): Promise<number | undefined> {
    const { slots } = await (
      await this.manager()
    ).call('GET /slots', { query: { date: start.slice(0, 10) } });
    return slots.find((slot) => Date.parse(slot.start) === Date.parse(start))?.booked;
  }

  async makeReady({ id }: Pick<Order, 'id'>): Promise<Order> {
    const manager = await this.manager();
    await manager.call('PATCH /orders/:id/status', { params: { id }, body: { status: 'preparing' } });
    return manager.call('PATCH /orders/:id/status', { params: { id }, body: { status: 'ready' } });
  }
}

/** A branch of the test's own, on the database that this run is for. It is removed when the test ends. */
export async function openBranch(
  environment: NodeJS.ProcessEnv = {},
  parts: Partial<ServerParts> = {},
): Promise<TestBranch> {
  const template = isLive(readSettings(environment)) ? undefined : inject('sampleShop');
  const storage = await createStorage(inject('postgresUrl'), template);
  const branch = new TestBranch();
  await branch.start({ ...storage.environment, ...environment }, parts);
  onTestFinished(async () => {
    await branch.close();
    await storage.remove();
  });
  return branch;
}
