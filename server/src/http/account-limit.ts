import { isStaff } from '@dental/core/accounts';
import { MINUTE } from '@dental/core/duration';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { refusal } from './refusal';

/** A stock-take by an outside program sends one call for each variant. */
const STAFF_FACTOR = 10;

export type AccountLimit = (request: FastifyRequest) => Promise<void>;

/** Stops a runaway client. A class shares one IP address, so calls count by account. */
export async function createAccountLimit(app: FastifyInstance, callsAMinute: number): Promise<AccountLimit> {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    timeWindow: MINUTE,
    max: ({ user }) => callsAMinute * (user && isStaff(user.role) ? STAFF_FACTOR : 1),
    keyGenerator: ({ user }) => user?.id ?? '',
  });
  return async (request) => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded)
      throw refusal('too_many_calls', { retryAfterSeconds: usage.ttlInSeconds });
  };
}
