import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts';
import type { BranchTables } from './branch';
import type { CatalogTables } from './catalog';
import type { ListTables } from './lists';
import type { OrderTables } from './orders';
import type { ScanTables } from './scans';
import type { StockTables } from './stock';

// SQLite binds neither booleans nor dates: flags are 0 or 1, and instants are milliseconds since 1970.
export type Flag = 0 | 1;

export interface Tables
  extends AccountTables, BranchTables, CatalogTables, ListTables, OrderTables, ScanTables, StockTables {
  revisions: { name: 'catalog' | 'stock'; value: number };
}

export type Db = Kysely<Tables>;
