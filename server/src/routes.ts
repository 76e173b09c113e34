import { serveAccounts } from './auth/routes';
import { serveBranch } from './branch/routes';
import { serveCatalog } from './catalog/routes';
import type { Context } from './context';
import { serveCounter } from './counter/routes';
import type { Router } from './http/router';
import { serveOrders } from './orders/routes';
import { serveStock } from './stock/routes';

export function serveApi(route: Router, context: Context): void {
  serveAccounts(route, context);
  serveBranch(route, context);
  serveCatalog(route, context);
  serveCounter(route, context);
  serveOrders(route, context);
  serveStock(route, context);
}
