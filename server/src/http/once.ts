import { uuid } from '@dental/core/api/fields';
import type { Route } from '@dental/core/api/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { change, crowdedChange, type Change, type Records } from '../db/change';
import { sha256 } from '../hash';
import { bearerToken } from './bearer-token';
import { refusal } from './refusal';
import { authorOf, recallAnswer, recordWrite, type KeyedWrite } from './write-keys';

/**
 * Makes a request's one change. What `work` returns is the request's answer, and is stored with its
 * `Idempotency-Key` in the same transaction. `isCrowded` lets a write that many make at once share its commit.
 */
export type Commit<Answer> = <T extends Answer>(
  work: (change: Change) => Promise<T>,
  options?: { isCrowded?: boolean },
) => Promise<T>;

function keyOf(request: FastifyRequest): string | undefined {
  const header = request.headers['idempotency-key'];
  if (header === undefined || request.method === 'GET') return undefined;
  const key = uuid.safeParse(header).data;
  if (!key) throw refusal('invalid_input', { fields: ['Idempotency-Key'] });
  return key;
}

function hashOf(route: Route, request: FastifyRequest): string {
  const { method, routeOptions, params, query, body, uploadHash } = request;
  const contents = route.signsOut ? bearerToken(request) : [params, query, body, uploadHash];
  return sha256(JSON.stringify([method, routeOptions.url, contents]));
}

function sendJson(reply: FastifyReply, json: string): FastifyReply {
  return json ? reply.type('application/json; charset=utf-8').send(json) : reply.code(204).send();
}

/**
 * Runs a handler so that a repeated key changes nothing more. A repeat isn't looked for beforehand, which would
 * slow every first try: it is either refused by its handler or undone when its key is recorded.
 */
export async function handleOnce(
  records: Records,
  route: Route,
  reply: FastifyReply,
  handler: (commit: Commit<unknown>) => Promise<unknown>,
): Promise<unknown> {
  const { request } = reply;
  const userId = request.user?.id;
  const key = keyOf(request);
  // Worked out late, since the handler reads an upload.
  const keyedWrite = (): KeyedWrite | undefined =>
    key && userId ? { key, userId, requestHash: hashOf(route, request) } : undefined;

  let recorded: string | undefined;
  const commit: Commit<unknown> = (work, { isCrowded } = {}) =>
    (isCrowded ? crowdedChange : change)(records, userId ?? null, async (current) => {
      const answer = await work(current);
      const write = keyedWrite();
      if (write) await recordWrite(current, write, (recorded = JSON.stringify(answer) ?? ''));
      return answer;
    });

  try {
    const answer = await handler(commit);
    return recorded === undefined ? answer : sendJson(reply, recorded);
  } catch (error) {
    const write = keyedWrite();
    const earlier = write && (await recallAnswer(records.db, write));
    if (earlier === undefined) throw error;
    return sendJson(reply, earlier);
  }
}

/** Answers the repeat of a write that ended its own token. Returns false for any other request. */
export async function repeatSignOut({ db }: Records, route: Route, reply: FastifyReply): Promise<boolean> {
  const key = route.signsOut && keyOf(reply.request);
  if (!key) return false;
  const write = { key, requestHash: hashOf(route, reply.request) };
  const userId = await authorOf(db, write);
  const earlier = userId && (await recallAnswer(db, { ...write, userId }));
  if (earlier !== undefined) sendJson(reply, earlier);
  return earlier !== undefined;
}
