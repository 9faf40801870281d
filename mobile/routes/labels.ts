import type { RouteEntry } from './route';

export const labelsRoutes = {} satisfies Record<string, RouteEntry>;
