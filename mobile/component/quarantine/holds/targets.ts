import type { HoldTarget } from '@runut/domain/evidence/hold';
import { TAB_ICONS } from '../../../routes/tabs';

export const HOLD_ICON = 'pause-octagon-outline';

/** The icon and the screen of each kind of record that can be held. */
export const TARGETS = {
  orchard: { icon: TAB_ICONS.Orchards, screen: 'Orchard' },
  lot: { icon: TAB_ICONS.Lots, screen: 'Lot' },
  shipment: { icon: TAB_ICONS.Shipments, screen: 'Shipment' },
  packing_house: { icon: TAB_ICONS.Houses, screen: 'House' },
} as const satisfies Record<HoldTarget['targetKind'], object>;
