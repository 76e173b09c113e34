import type { RouteTable } from './route';

export const searchRoutes = {} satisfies RouteTable;
