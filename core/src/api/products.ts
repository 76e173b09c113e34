import type { RouteTable } from './route';

export const productRoutes = {} satisfies RouteTable;
