import type { Kysely } from 'kysely';
import type { AccountTables } from '../auth/tables';
import type { BranchTables } from '../branch/tables';
import type { CatalogTables } from '../catalog/tables';
import type { ListTables } from '../lists/tables';
import type { OrderTables } from '../orders/tables';
import type { ScanTables } from '../scans/tables';
import type { StockTables } from '../stock/tables';

// SQLite binds neither booleans nor dates: flags are 0 or 1, and instants are milliseconds since 1970.
export type Flag = 0 | 1;

export interface Tables
  extends AccountTables, BranchTables, CatalogTables, ListTables, OrderTables, ScanTables, StockTables {
  revisions: { name: 'catalog' | 'stock'; value: number };
}

export type Db = Kysely<Tables>;
