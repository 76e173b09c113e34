import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { branchRoutes } from './branch';
import { catalogRoutes } from './catalog';
import { counterRoutes } from './counter';
import { orderRoutes } from './orders';
import { adminRoutes } from './admin';
import { listRoutes } from './lists';
import { priceListRoutes } from './price-lists';
import { productRoutes } from './products';
import { scanRoutes } from './scans';
import { searchRoutes } from './search';
import { teamRoutes } from './team';
import { stockRoutes } from './stock';

/** Every route, declared once. The server validates with it, and the app's client is typed by it. */
export const contract = {
  ...accountRoutes,
  ...branchRoutes,
  ...catalogRoutes,
  ...counterRoutes,
  ...orderRoutes,
  ...adminRoutes,
  ...listRoutes,
  ...priceListRoutes,
  ...productRoutes,
  ...scanRoutes,
  ...searchRoutes,
  ...teamRoutes,
  ...stockRoutes,
};

export type Contract = typeof contract;
export type RouteKey = keyof Contract;
type Part<K extends RouteKey> = keyof Contract[K] & ('params' | 'query' | 'body');

export type Sent<K extends RouteKey> = { [P in Part<K>]: z.input<Contract[K][P]> };
export type Received<K extends RouteKey> = { [P in Part<K>]: z.output<Contract[K][P]> };
export type Answer<K extends RouteKey> = Contract[K] extends { response: infer Schema }
  ? z.output<Schema>
  : void;
