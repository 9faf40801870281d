import type { RouteEntry } from './route';

export const orchardRoutes = {} satisfies Record<string, RouteEntry>;
