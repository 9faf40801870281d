import { HouseFormScreen } from '../component/packing/packing-houses/HouseFormScreen';
import { HouseScreen } from '../component/packing/packing-houses/HouseScreen';
import { HousesScreen } from '../component/packing/packing-houses/HousesScreen';
import { ShipmentLotsScreen } from '../component/packing/shipments/detail/ShipmentLotsScreen';
import { ShipmentScreen } from '../component/packing/shipments/detail/ShipmentScreen';
import { ShipmentFormScreen } from '../component/packing/shipments/form/ShipmentFormScreen';
import { ShipmentsScreen } from '../component/packing/shipments/ShipmentsScreen';
import type { RouteEntry } from './route';

export const packingRoutes = {
  Houses: { screen: HousesScreen, who: 'seeShipments' },
  House: { screen: HouseScreen, who: 'seeShipments' },
  HouseForm: { screen: HouseFormScreen, who: 'pack' },
  Shipments: { screen: ShipmentsScreen, who: 'seeShipments' },
  Shipment: { screen: ShipmentScreen, who: 'seeShipments' },
  ShipmentLots: { screen: ShipmentLotsScreen, who: 'seeShipments' },
  ShipmentForm: { screen: ShipmentFormScreen, who: 'pack' },
} satisfies Record<string, RouteEntry>;
