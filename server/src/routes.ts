import { authRoutes } from './auth/routes';
import { deletionRequestRoutes } from './deletion-requests/routes';
import { healthRoutes } from './health/routes';
import { labelRoutes } from './labels/routes';
import { lotRoutes } from './lots/routes';
import { withDescription } from './openapi/routes';
import { orchardRoutes } from './orchards/routes';
import { packingHouseRoutes } from './packing-houses/routes';
import { photoRoutes } from './photos/routes';
import { shipmentRoutes } from './shipments/routes';
import { syncRoutes } from './sync/routes';
import { verifyRoutes } from './verify/routes';

export const API_ROUTES = withDescription([
  ...verifyRoutes,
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
]);
