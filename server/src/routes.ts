import { serveAccounts } from './accounts/routes';
import { serveBranch } from './branch/routes';
import { serveCatalog } from './catalog/routes';
import type { Context } from './context';
import { serveCounter } from './counter/routes';
import type { Router } from './http/router';
import { serveOrders } from './orders/routes';
import { serveAdmin } from './admin/routes';
import { serveLists } from './lists/routes';
import { servePriceLists } from './admin/price-lists/routes';
import { serveProducts } from './catalog/product-routes';
import type { ListReader } from './scans/list-reader';
import { serveScans } from './scans/routes';
import { serveSearch } from './catalog/search-routes';
import { serveTeam } from './accounts/team-routes';
import { serveStock } from './stock/routes';
import { serveBlocks } from './accounts/block-routes';

export function serveApi(route: Router, context: Context, reader: ListReader): void {
  serveAccounts(route, context);
  serveBlocks(route, context);
  serveBranch(route, context);
  serveCatalog(route, context);
  serveCounter(route, context);
  serveOrders(route, context);
  serveAdmin(route, context);
  serveLists(route, context);
  servePriceLists(route, context);
  serveProducts(route, context);
  serveScans(route, context, reader);
  serveSearch(route, context);
  serveTeam(route, context);
  serveStock(route, context);
}
