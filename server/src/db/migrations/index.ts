import type { Migration } from 'kysely';
import * as accounts from './001-accounts';
import * as catalog from './002-catalog';
import * as branch from './003-branch';
import * as orders from './004-orders';
import * as stock from './005-stock';
import * as lists from './006-lists';
import * as scans from './007-scans';
import * as orderStamps from './008-order-stamps';
import * as kinds from './009-kinds';
import * as priceLists from './010-price-lists';
import * as faculties from './011-faculties';
import * as writeKeys from './012-write-keys';
import * as outbox from './013-outbox';
import * as changedLines from './014-changed-lines';
import * as counter from './015-counter';
import * as setAside from './016-set-aside';
import * as guards from './017-guards';

export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-catalog': catalog,
  '003-branch': branch,
  '004-orders': orders,
  '005-stock': stock,
  '006-lists': lists,
  '007-scans': scans,
  '008-order-stamps': orderStamps,
  '009-kinds': kinds,
  '010-price-lists': priceLists,
  '011-faculties': faculties,
  '012-write-keys': writeKeys,
  '013-outbox': outbox,
  '014-changed-lines': changedLines,
  '015-counter': counter,
  '016-set-aside': setAside,
  '017-guards': guards,
};
