import { branchRoutes } from '@dental/core/api/branch';
import { listRoutes } from '@dental/core/api/lists';
import { orderRoutes } from '@dental/core/api/orders';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

/** The answers that open without a network, by route. */
const SCHEMAS: Record<string, z.ZodType | undefined> = {
  'GET /lists': z.object({
    pages: listRoutes['GET /lists'].response.array(),
    pageParams: z.array(z.unknown()),
  }),
  // The first release kept the pickup point without these.
  'GET /branch': branchRoutes['GET /branch'].response.partial({
    newCustomerLimitEgp: true,
    stamp: true,
    today: true,
  }),
  'GET /orders/collected': orderRoutes['GET /orders/collected'].response,
};

/** Leaves out an answer that today's screens could not draw. It is fetched again like one that was never kept. */
export function readKeptAnswers(text: string): PersistedClient {
  const saved = JSON.parse(text) as PersistedClient;
  const queries = saved.clientState.queries.filter(
    ({ queryKey, state }) => SCHEMAS[String(queryKey[0])]?.safeParse(state.data, { jitless: true }).success,
  );
  return { ...saved, clientState: { ...saved.clientState, queries } };
}
