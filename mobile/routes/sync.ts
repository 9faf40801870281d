import { ClashScreen } from '../component/common/sync-queue/ClashScreen';
import { QueueScreen } from '../component/common/sync-queue/QueueScreen';
import type { RouteEntry } from './route';

export const syncRoutes = {
  Queue: { screen: QueueScreen, who: 'useApp' },
  Clash: { screen: ClashScreen, who: 'useApp' },
} satisfies Record<string, RouteEntry>;
