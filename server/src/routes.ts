import { authRoutes } from './auth/routes';
import { deletionRequestRoutes } from './deletion-requests/routes';
import { documentRoutes } from './documents/routes';
import { findingRoutes } from './findings/routes';
import { healthRoutes } from './health/routes';
import { holdRoutes } from './holds/routes';
import { labelRoutes } from './labels/routes';
import { lotRoutes } from './lots/routes';
import { withDescription } from './openapi/routes';
import { orchardRoutes } from './orchards/routes';
import { packingHouseRoutes } from './packing-houses/routes';
import { photoRoutes } from './photos/routes';
import { shipmentRoutes } from './shipments/routes';
import { syncRoutes } from './sync/routes';
import { traceRoutes } from './trace/routes';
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
  ...findingRoutes,
  ...holdRoutes,
  ...traceRoutes,
  ...documentRoutes,
  ...authRoutes,
  ...deletionRequestRoutes,
  ...healthRoutes,
]);
