import type { RouteEntry } from './route';

export const evidenceRoutes = {} satisfies Record<string, RouteEntry>;
