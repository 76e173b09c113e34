import { serveAccounts } from './auth/routes';
import { serveBranch } from './branch/routes';
import { serveCatalog } from './catalog/routes';
import type { Context } from './context';
import { serveCounter } from './counter/routes';
import type { Router } from './http/router';
import { serveOrders } from './orders/routes';
import { serveAdmin } from './admin/routes';
import { serveLists } from './lists/routes';
import { serveProducts } from './products/routes';
import { serveScans } from './scans/routes';
import { serveSearch } from './search/routes';
import { serveTeam } from './team/routes';
import { serveStock } from './stock/routes';

export function serveApi(route: Router, context: Context): void {
  serveAccounts(route, context);
  serveBranch(route, context);
  serveCatalog(route, context);
  serveCounter(route, context);
  serveOrders(route, context);
  serveAdmin(route, context);
  serveLists(route, context);
  serveProducts(route, context);
  serveScans(route, context);
  serveSearch(route, context);
  serveTeam(route, context);
  serveStock(route, context);
}
