import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts';
import type { BranchTables } from './branch';
import type { CatalogTables } from './catalog';
import type { ListTables } from './lists';
import type { OrderTables } from './orders';
import type { OutboxTables } from './outbox';
import type { PriceListTables } from './price-lists';
import type { ScanTables } from './scans';
import type { StockTables } from './stock';

export interface Tables
  extends
    AccountTables,
    BranchTables,
    CatalogTables,
    ListTables,
    OrderTables,
    OutboxTables,
    PriceListTables,
    ScanTables,
    StockTables {
  /** `dictionary` holds the fingerprint of the kinds that the catalog's version was last moved for. */
  revisions: { name: 'catalog' | 'stock' | 'dictionary'; value: number };
}

export type Db = Kysely<Tables>;
