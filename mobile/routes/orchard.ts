import { DeliveriesScreen } from '../component/orchard/deliveries/DeliveriesScreen';
import { LotFormScreen } from '../component/orchard/lots/LotFormScreen';
import { LotScreen } from '../component/orchard/lots/LotScreen';
import { LotsScreen } from '../component/orchard/lots/LotsScreen';
import { OrchardFormScreen } from '../component/orchard/orchards/OrchardFormScreen';
import { OrchardScreen } from '../component/orchard/orchards/OrchardScreen';
import { OrchardsScreen } from '../component/orchard/orchards/OrchardsScreen';
import { PhotoCaptureScreen } from '../component/orchard/photo-capture/PhotoCaptureScreen';
import { PhotoViewerScreen } from '../component/orchard/photos/PhotoViewerScreen';
import type { RouteEntry } from './route';

export const orchardRoutes = {
  Orchards: { screen: OrchardsScreen, who: 'seeOrchards' },
  Orchard: { screen: OrchardScreen, who: 'seeOrchards' },
  OrchardForm: { screen: OrchardFormScreen, who: 'grow' },
  Lots: { screen: LotsScreen, who: 'useApp' },
  Lot: { screen: LotScreen, who: 'useApp' },
  LotForm: { screen: LotFormScreen, who: 'grow' },
  PhotoCapture: { screen: PhotoCaptureScreen, who: 'grow' },
  PhotoViewer: { screen: PhotoViewerScreen, who: 'useApp' },
  Deliveries: { screen: DeliveriesScreen, who: 'grow' },
} satisfies Record<string, RouteEntry>;
