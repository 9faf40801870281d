import { TARGETS } from '../holds/targets';

export const STAGES = ['orchards', 'lots', 'shipments', 'destinations'] as const;
export type StageName = (typeof STAGES)[number];

export const STAGE_ICONS = {
  orchards: TARGETS.orchard.icon,
  lots: TARGETS.lot.icon,
  shipments: TARGETS.shipment.icon,
  destinations: 'anchor',
} as const;
