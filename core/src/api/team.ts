import type { RouteTable } from './route';

export const teamRoutes = {} satisfies RouteTable;
