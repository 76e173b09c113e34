import type { Context } from '../context';
import { found } from '../http/refusal';
import type { Router } from '../http/router';
import { actOnOrder } from '../orders/act-on-order';
import { readClosingSheet } from './closing';
import { correctCash } from './corrections';
import { lookUp } from './lookup';
import { readPickList, readSlips, setPicks, startOrders } from './picking';
import { readQueue } from './queue';
import { setShort } from './shorts';
import { changeStatus, markUnpacked } from './status';
import { readVersions, viewAtCounter } from './view';

export function serveCounter(route: Router, context: Context): void {
  const { db, clock } = context;

  route('GET /queue', ({ query }) => readQueue(db, query, clock()));
  route('GET /queue/lookup', ({ query }) => lookUp(db, query.q, clock()));
  route('GET /queue/pick-list', ({ query }) => readPickList(db, query, clock()));
  route('GET /queue/slips', ({ user, query }) => readSlips(db, user, query, clock()));
  route('GET /queue/versions', () => readVersions(db, clock()));
  route('GET /queue/copies', async ({ user, query }) => ({
    orders: await viewAtCounter(context, query.ids, user),
  }));
  route('GET /queue/:id', async ({ user, params }) =>
    found((await viewAtCounter(context, [params.id], user))[0]),
  );

  route('GET /closing', ({ query }) => readClosingSheet(db, query.date, clock()));

  route('POST /queue/start', ({ commit, body }) =>
    commit(async (current) => ({ started: await startOrders(current, body) })),
  );

  route('PATCH /orders/:id/status', ({ commit, user, params, body }) =>
    actOnOrder(context, { user, commit }, params.id, (current, order) => changeStatus(current, order, body)),
  );

  route('POST /orders/:id/picks', ({ commit, user, params, body }) =>
    actOnOrder(context, { user, commit }, params.id, (current, order) => setPicks(current, order, body)),
  );

  route('POST /orders/:id/short', ({ commit, user, params, body }) =>
    actOnOrder(context, { user, commit }, params.id, (current, order) => setShort(current, order, body)),
  );

  route('POST /orders/:id/unpacked', ({ commit, user, params }) =>
    actOnOrder(context, { user, commit }, params.id, markUnpacked),
  );

  route('POST /orders/:id/cash', ({ commit, user, params, body }) =>
    actOnOrder(context, { user, commit }, params.id, (current, order) => correctCash(current, order, body)),
  );
}
