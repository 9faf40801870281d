import { z } from 'zod';
import { paragraph } from '../input/text';
import type { Lot } from '../lot/lot';
import { recordId } from '../record';
import type { Shipment } from '../shipment/shipment';

export const holdTarget = z.object({
  targetKind: z.enum(['orchard', 'packing_house', 'lot', 'shipment']),
  targetId: recordId,
});

export const holdCreate = holdTarget.extend({
  id: recordId.optional(),
  reason: paragraph(1000).min(1),
});

export type HoldTarget = z.output<typeof holdTarget>;
export type HoldCreate = z.output<typeof holdCreate>;

/** An officer's stop on a record and all that ships from it. It is separate from the QC status. */
export interface Hold extends HoldTarget {
  id: string;
  /** The name, lot code or container number of the target when the hold was placed. */
  targetName: string;
  /** Null for a packing house that has nothing under the hold. */
  reason: string | null;
  placedByName: string;
  createdAt: string;
  liftedByName: string | null;
  liftedAt: string | null;
}

/** What a hold touches, or would. */
export interface HoldReach extends Pick<Hold, 'targetName'> {
  shipments: number;
  /** Every box of those shipments: a container is held whole. */
  boxes: number;
  /** Those of the boxes that came from the target itself. */
  ownBoxes: number;
  /** Those of the shipments that have passed QC, and so may have left. */
  passedShipments: number;
}

/** A standing hold on any of these ids holds the lot. */
export const lotHoldIds = (lot: Pick<Lot, 'id' | 'orchardId'>) => [lot.id, lot.orchardId];

/** A standing hold on any of these ids holds the shipment. */
export const holdableIds = (shipment: Pick<Shipment, 'id' | 'packingHouseId' | 'lots'>) => [
  shipment.id,
  shipment.packingHouseId,
  ...shipment.lots.flatMap(({ lotId, orchardId }) => lotHoldIds({ id: lotId, orchardId })),
];
