import { isStaff } from '@dental/core/accounts';
import {
  contract,
  type Answer,
  type Contract,
  type Received,
  type RouteKey,
} from '@dental/core/api/contract';
import { splitRoute, type Access, type Route } from '@dental/core/api/route';
import type { Language } from '@dental/core/language';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { User } from '../db/tables/accounts';
import type { Context } from '../context';
import { createAccountLimit } from './account-limit';
import { bearerToken } from './bearer-token';
import { languageOf } from './language';
import { handleOnce, repeatSignOut, type Commit } from './once';
import { schemaOf } from './openapi';
import { refusal } from './refusal';
import { scopeForReads } from './reads';

declare module 'fastify' {
  interface FastifyRequest {
    user: User | null;
    uploadHash: string | null;
  }
}

export type Call<K extends RouteKey> = Received<K> & {
  user: Contract[K]['access'] extends 'public' ? null : User;
  language: Language;
  commit: Commit<Answer<K>>;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Gives a route of the contract its handler. Access and input are checked before the handler runs. */
export type Router = <K extends RouteKey>(
  key: K,
  handler: (call: Call<K>) => Promise<Answer<K> | FastifyReply>,
) => void;

function mayCall(user: User, access: Access): boolean {
  if (access === 'manager') return user.role === 'manager';
  return access !== 'staff' || isStaff(user.role);
}

export async function createRouter(
  app: FastifyInstance,
  context: Context,
  findCaller: (token: string) => Promise<User | null>,
): Promise<Router> {
  const accountLimit = await createAccountLimit(app, context.settings.CALLS_PER_MINUTE);
  app.decorateRequest('user', null).decorateRequest('uploadHash', null);
  const { reads } = await scopeForReads(app);
  return (key, handler) => {
    const route: Route = contract[key];
    const { method, path } = splitRoute(key);
    (method === 'GET' ? reads : app).route({
      method,
      url: path,
      schema: schemaOf(route, method, path),
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        if (route.access === 'public') return;
        request.user = await findCaller(bearerToken(request));
        if (!request.user && (await repeatSignOut(context, route, reply))) return reply;
        if (!request.user) throw refusal('unauthorized');
        await accountLimit.admit(request.user, route, reply);
        if (!mayCall(request.user, route.access)) throw refusal('forbidden');
      },
      handler: async (request, reply) => {
        const { params, query, body, user } = request;
        const call = { params, query, body, user, language: languageOf(request), request, reply };
        const answer = await accountLimit.inTurn(user, route, () =>
          handleOnce(context, route, reply, (commit) =>
            handler({ ...call, commit } as unknown as Call<typeof key>),
          ),
        );
        // Awaiting a reply that the handler has sent gives undefined too.
        return answer ?? (reply.sent ? reply : reply.code(204).send());
      },
    });
  };
}
