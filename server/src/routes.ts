import { authRoutes } from './auth/routes';
import { deletionRequestRoutes } from './deletion-requests/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { labelRoutes } from './labels/routes';
import { lotRoutes } from './lots/routes';
import { orchardRoutes } from './orchards/routes';
import { packingHouseRoutes } from './packing-houses/routes';
import { photoRoutes } from './photos/routes';
import { shipmentRoutes } from './shipments/routes';
import { syncRoutes } from './sync/routes';

export const API_ROUTES: readonly Route[] = [
  ...syncRoutes,
  ...lotRoutes,
  ...photoRoutes,
  ...orchardRoutes,
  ...packingHouseRoutes,
  ...shipmentRoutes,
  ...labelRoutes,
  ...authRoutes,
  ...deletionRequestRoutes,
  ...healthRoutes,
];
