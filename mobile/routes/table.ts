import type { Permission } from '@runut/domain/account/permissions';
import type { ComponentType } from 'react';
import { HomeScreen } from '../component/common/home/HomeScreen';
import { ChangePasswordScreen } from '../component/common/profile/ChangePasswordScreen';
import { DeleteDataScreen } from '../component/common/profile/DeleteDataScreen';
import { PrivacyScreen } from '../component/common/profile/PrivacyScreen';
import { ProfileScreen } from '../component/common/profile/ProfileScreen';
import { ClashScreen } from '../component/common/sync-queue/ClashScreen';
import { QueueScreen } from '../component/common/sync-queue/QueueScreen';
import { DeliveriesScreen } from '../component/orchard/deliveries/DeliveriesScreen';
import { LotFormScreen } from '../component/orchard/lots/LotFormScreen';
import { LotScreen } from '../component/orchard/lots/LotScreen';
import { LotsScreen } from '../component/orchard/lots/LotsScreen';
import { OrchardFormScreen } from '../component/orchard/orchards/OrchardFormScreen';
import { OrchardScreen } from '../component/orchard/orchards/OrchardScreen';
import { OrchardsScreen } from '../component/orchard/orchards/OrchardsScreen';
import { PhotoCaptureScreen } from '../component/orchard/photo-capture/PhotoCaptureScreen';
import { PhotoViewerScreen } from '../component/orchard/photos/PhotoViewerScreen';
import { LabelsScreen } from '../component/packing/labels/LabelsScreen';
import { HouseFormScreen } from '../component/packing/packing-houses/HouseFormScreen';
import { HouseScreen } from '../component/packing/packing-houses/HouseScreen';
import { HousesScreen } from '../component/packing/packing-houses/HousesScreen';
import { ShipmentLotsScreen } from '../component/packing/shipments/detail/ShipmentLotsScreen';
import { ShipmentScreen } from '../component/packing/shipments/detail/ShipmentScreen';
import { ShipmentFormScreen } from '../component/packing/shipments/form/ShipmentFormScreen';
import { ShipmentsScreen } from '../component/packing/shipments/ShipmentsScreen';
import { HoldFormScreen } from '../component/quarantine/holds/HoldFormScreen';
import { HoldsScreen } from '../component/quarantine/holds/HoldsScreen';
import { ScanScreen } from '../component/quarantine/scan/ScanScreen';
import { VerificationScreen } from '../component/quarantine/scan/VerificationScreen';
import { TraceScreen } from '../component/quarantine/trace/TraceScreen';
import type { Params, ScreenName } from './params';

type Table = {
  [Name in ScreenName]: {
    screen: ComponentType<Params[Name] extends undefined ? object : Params[Name]>;
    who: Permission;
  };
};

/** Every screen, and who may reach it. */
export const ROUTES: Table = {
  Home: { screen: HomeScreen, who: 'useApp' },
  Profile: { screen: ProfileScreen, who: 'useApp' },
  Privacy: { screen: PrivacyScreen, who: 'useApp' },
  ChangePassword: { screen: ChangePasswordScreen, who: 'useApp' },
  DeleteData: { screen: DeleteDataScreen, who: 'useApp' },

  Queue: { screen: QueueScreen, who: 'useApp' },
  Clash: { screen: ClashScreen, who: 'useApp' },

  Orchards: { screen: OrchardsScreen, who: 'seeOrchards' },
  Orchard: { screen: OrchardScreen, who: 'seeOrchards' },
  OrchardForm: { screen: OrchardFormScreen, who: 'grow' },
  Lots: { screen: LotsScreen, who: 'useApp' },
  Lot: { screen: LotScreen, who: 'useApp' },
  LotForm: { screen: LotFormScreen, who: 'grow' },
  PhotoCapture: { screen: PhotoCaptureScreen, who: 'grow' },
  PhotoViewer: { screen: PhotoViewerScreen, who: 'useApp' },
  Deliveries: { screen: DeliveriesScreen, who: 'grow' },

  Houses: { screen: HousesScreen, who: 'seeShipments' },
  House: { screen: HouseScreen, who: 'seeShipments' },
  HouseForm: { screen: HouseFormScreen, who: 'pack' },
  Shipments: { screen: ShipmentsScreen, who: 'seeShipments' },
  Shipment: { screen: ShipmentScreen, who: 'seeShipments' },
  ShipmentLots: { screen: ShipmentLotsScreen, who: 'seeShipments' },
  ShipmentForm: { screen: ShipmentFormScreen, who: 'pack' },

  Labels: { screen: LabelsScreen, who: 'pack' },
  Scan: { screen: ScanScreen, who: 'inspect' },
  Verification: { screen: VerificationScreen, who: 'inspect' },

  Trace: { screen: TraceScreen, who: 'inspect' },
  Holds: { screen: HoldsScreen, who: 'useApp' },
  HoldForm: { screen: HoldFormScreen, who: 'inspect' },
};
