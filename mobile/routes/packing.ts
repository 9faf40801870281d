import type { RouteEntry } from './route';

export const packingRoutes = {} satisfies Record<string, RouteEntry>;
