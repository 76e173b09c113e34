import type { RouteTable } from './route';

export const listRoutes = {} satisfies RouteTable;
