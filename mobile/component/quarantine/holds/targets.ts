import type { HoldTarget } from '@runut/domain/evidence/hold';
import { TAB_ICONS } from '../../../routes/tabs';

export const HOLD_ICON = 'pause-octagon-outline';

/** For each kind of record that can be held: its icon, its screen, and its name among Trace's params. */
export const TARGETS = {
  orchard: { icon: TAB_ICONS.Orchards, screen: 'Orchard', traceParam: 'orchardId' },
  lot: { icon: TAB_ICONS.Lots, screen: 'Lot', traceParam: 'lotId' },
  shipment: { icon: TAB_ICONS.Shipments, screen: 'Shipment', traceParam: 'shipmentId' },
  packing_house: { icon: TAB_ICONS.Houses, screen: 'House', traceParam: undefined },
} as const satisfies Record<HoldTarget['targetKind'], object>;
