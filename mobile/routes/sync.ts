import type { RouteEntry } from './route';

export const syncRoutes = {} satisfies Record<string, RouteEntry>;
