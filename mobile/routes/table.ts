import { evidenceRoutes } from './evidence';
import { labelsRoutes } from './labels';
import { orchardRoutes } from './orchard';
import { packingRoutes } from './packing';
import type { RouteEntry } from './route';
import { shellRoutes } from './shell';
import { syncRoutes } from './sync';

export const ROUTES: Record<string, RouteEntry> = {
  ...shellRoutes,
  ...syncRoutes,
  ...orchardRoutes,
  ...packingRoutes,
  ...labelsRoutes,
  ...evidenceRoutes,
};
