import { finished } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { isStaff } from '@dental/core/accounts';
import type { Route } from '@dental/core/api/route';
import { MINUTE } from '@dental/core/duration';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { ownerOf, type User } from '../db/tables/accounts';
import { refusal } from './refusal';

/** A stock-take by an outside program sends one call for each variant. */
const STAFF_FACTOR = 10;
const MOST_OPEN_CALLS = 120;
/** An upload holds megabytes while it arrives. */
const CALLS_TO_AN_UPLOAD = 20;

/** The app never has more open at once, even with an upload among them. */
const ORDINARY_BURST = 30;
/** Such an account then gets about a sixth of the server's time. */
const REST_FACTOR = 5;
/** Node takes in one new connection between two calls, so after a slow one it gets these milliseconds for the rest. */
const BREATH = 5;

/** Keeps one account from taking the server from the rest. A class shares one IP address, so that isn't counted. */
export interface AccountLimit {
  /** Refuses a call past the account's rate, or past what it may have open at once. */
  admit(user: User, route: Route, reply: FastifyReply): Promise<void>;
  /** Runs a customer's handlers one at a time, and rests between them while the account has many waiting. */
  inTurn<T>(user: User | null, route: Route, work: () => Promise<T>): Promise<T>;
}

const shareOf = (user: User): number => (isStaff(user.role) ? STAFF_FACTOR : 1);

export async function createAccountLimit(app: FastifyInstance, callsAMinute: number): Promise<AccountLimit> {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    timeWindow: MINUTE,
    max: ({ user }) => callsAMinute * (user ? shareOf(user) : 1),
    keyGenerator: ({ user }) => (user ? ownerOf(user) : ''),
  });
  const openCalls = new Map<string, number>();
  const lastInLine = new Map<string, Promise<unknown>>();

  function addOpenCalls(owner: string, calls: number): number {
    const open = (openCalls.get(owner) ?? 0) + calls;
    if (open > 0) openCalls.set(owner, open);
    else openCalls.delete(owner);
    return open;
  }

  return {
    async admit(user, route, reply) {
      const usage = await count(reply.request);
      if (!usage.isAllowed && usage.isExceeded)
        throw refusal('too_many_calls', { retryAfterSeconds: usage.ttlInSeconds });
      const calls = route.upload ? CALLS_TO_AN_UPLOAD : 1;
      const open = addOpenCalls(ownerOf(user), calls);
      finished(reply.raw, () => addOpenCalls(ownerOf(user), -calls));
      if (open > MOST_OPEN_CALLS * shareOf(user)) throw refusal('too_many_calls', { retryAfterSeconds: 1 });
    },

    inTurn(user, route, work) {
      // An upload's handler waits for the phone's connection, which must not hold up its other calls.
      if (!user || isStaff(user.role) || route.upload) return work();
      const owner = ownerOf(user);
      const before = lastInLine.get(owner);
      let started = 0;
      const start = (): ReturnType<typeof work> => {
        started = performance.now();
        return work();
      };
      const result = before?.then(start) ?? start();
      const leave = async (): Promise<void> => {
        const took = performance.now() - started;
        const isFlooding = (openCalls.get(owner) ?? 0) > ORDINARY_BURST;
        if (isFlooding || took > BREATH) await setTimeout(isFlooding ? REST_FACTOR * took : BREATH);
        if (lastInLine.get(owner) === turn) lastInLine.delete(owner);
      };
      const turn: Promise<void> = result.then(leave, leave);
      lastInLine.set(owner, turn);
      return result;
    },
  };
}
