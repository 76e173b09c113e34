import type { RouteTable } from './route';

export const scanRoutes = {} satisfies RouteTable;
