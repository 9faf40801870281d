import { z } from 'zod';
import { calendarDate } from '../input/calendar';
import { paragraph } from '../input/text';
import { sumKg, weightKg } from '../input/weight';
import type { Produce } from '../orchard/commodity';
import { dayInRegion, type RegionCode } from '../place/regions';
import { Problem } from '../problem/problem';
import { recordId, seenVersion, type Versioned } from '../record';

/** A harvest lot, with as much of its orchard as a packing house may see. */
export interface Lot extends Versioned, Produce {
  orchardId: string;
  orchardName: string;
  gaccRegNo: string;
  regionCode: RegionCode;
  lotCode: string;
  harvestDate: string;
  estWeightKg: number;
  /** The net weight that submitted and passed shipments take from this lot. */
  claimedKg: number;
  notes: string;
  createdBy: string;
}

export const lotFields = z.object({
  orchardId: recordId,
  harvestDate: calendarDate,
  estWeightKg: weightKg,
  notes: paragraph(2000).optional(),
});

export const MAX_PROPOSED_SEQUENCE = 999;

export const lotCreate = lotFields.extend({
  id: recordId.optional(),
  /** The number that a lot had before a restore. It is given only if no later one has been. */
  sequence: z.int().min(1).max(MAX_PROPOSED_SEQUENCE).optional(),
});
export const lotPatch = lotFields.partial().extend({ version: seenVersion });

export type LotFields = z.output<typeof lotFields>;
export type LotCreate = z.output<typeof lotCreate>;

export function assertHarvested(harvestDate: string, region: RegionCode, now: Date): void {
  const today = dayInRegion(region, now);
  if (harvestDate > today) throw Problem.at('harvestDate', 'future_harvest', { today });
}

/** A lot after an edit. One whose date changed still needs its new code. */
export function editLot(
  lot: Lot,
  edit: Partial<LotFields>,
  { inShipment, now }: { inShipment: boolean; now: Date },
): Lot {
  const edited = { ...lot, ...edit };
  if (edited.orchardId !== lot.orchardId) throw Problem.at('orchardId', 'orchard_fixed');
  if (edited.harvestDate !== lot.harvestDate) {
    if (inShipment) throw Problem.at('harvestDate', 'lot_in_shipment');
    assertHarvested(edited.harvestDate, lot.regionCode, now);
  }
  return edited;
}

/** Negative when shipments claim more than the grower estimated. */
export const unclaimedKg = (lot: Pick<Lot, 'estWeightKg' | 'claimedKg'>): number =>
  sumKg([lot.estWeightKg, -lot.claimedKg]);
