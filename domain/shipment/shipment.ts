import { z } from 'zod';
import { calendarDate } from '../input/calendar';
import { code, labelText, line } from '../input/text';
import { sumKg, toGrams, weightKg } from '../input/weight';
import type { Produce } from '../orchard/commodity';
import { countryCode } from '../place/countries';
import type { RegionCode } from '../place/regions';
import { refuse } from '../problem/validate';
import { recordId, seenVersion, type Versioned } from '../record';
import { containerNo } from './container';
import type { QcStatus } from './qc';

const MAX_BOXES = 20_000;
export const MAX_LOTS_PER_SHIPMENT = 500;

/** One lot in a shipment. Its names are frozen when the shipment is submitted. */
export interface ShipmentLot extends Load, Produce {
  lotCode: string;
  harvestDate: string;
  orchardId: string;
  orchardName: string;
  gaccRegNo: string;
}

export interface ShipmentEvent {
  status: Exclude<QcStatus, 'draft'>;
  at: string;
  /** Empty once a submitter's data has been erased. A decision keeps its officer's name. */
  actorName: string;
  reason: string | null;
}

/** One split of a shipment into labels. Each of its labels can be worked out from this. */
export interface LabelRun {
  id: string;
  /** Null for one label a lot. */
  boxesPerLabel: number | null;
  /** The `nnnn` of its first serial. */
  firstNumber: number;
  labelCount: number;
  verifyBaseUrl: string;
  createdAt: string;
}

export interface Shipment extends Versioned {
  shortId: string;
  regionCode: RegionCode;
  packingHouseId: string;
  packingHouseName: string;
  packingHouseRegNo: string;
  buyerName: string;
  buyerCountry: string;
  destPort: string;
  containerNo: string;
  sealNo: string;
  plannedShipDate: string;
  totalBoxes: number;
  /** In the order that their boxes are numbered. */
  lots: ShipmentLot[];
  qcStatus: QcStatus;
  qcReason: string | null;
  qcOfficerId: string | null;
  qcAt: string | null;
  history: ShipmentEvent[];
  labelRuns: LabelRun[];
}

/** Where part of a lot went: all that its grower sees of a shipment. */
export interface Delivery extends Load {
  id: string;
  shipmentId: string;
  packingHouseName: string;
  plannedShipDate: string;
  qcStatus: QcStatus;
  createdAt: string;
  deletedAt: string | null;
}

export const boxCount = z.int().min(1).max(MAX_BOXES);

const load = z.object({ lotId: recordId, boxes: boxCount, netWeightKg: weightKg });
export type Load = z.output<typeof load>;

export const totalBoxes = (loads: readonly Pick<Load, 'boxes'>[]): number =>
  loads.reduce((total, { boxes }) => total + boxes, 0);

export const totalNetKg = (loads: readonly Pick<Load, 'netWeightKg'>[]): number =>
  sumKg(loads.map(({ netWeightKg }) => netWeightKg));

const loads = z
  .array(load)
  .min(1)
  .max(MAX_LOTS_PER_SHIPMENT)
  .superRefine((list, context) => {
    const seen = new Set<string>();
    list.forEach(({ lotId, boxes, netWeightKg }, index) => {
      if (seen.has(lotId)) refuse(context, { code: 'repeated_lot' }, [index, 'lotId']);
      seen.add(lotId);
      if (toGrams(netWeightKg) < boxes) {
        refuse(context, { code: 'weightless_boxes' }, [index, 'netWeightKg']);
      }
    });
    if (totalBoxes(list) > MAX_BOXES) {
      refuse(context, { code: 'too_many_boxes', params: { max: MAX_BOXES } });
    }
  });

export const shipmentFields = z.object({
  packingHouseId: recordId,
  buyerName: line(120),
  buyerCountry: countryCode,
  destPort: labelText(30),
  containerNo,
  sealNo: code({ min: 1, max: 30, forbidden: /[^A-Z0-9 ./-]/u }),
  plannedShipDate: calendarDate,
  lots: loads,
});

export const shipmentCreate = shipmentFields.extend({ id: recordId.optional() });
export const shipmentPatch = shipmentFields.partial().extend({ version: seenVersion });

export type ShipmentFields = z.output<typeof shipmentFields>;
export type ShipmentCreate = z.output<typeof shipmentCreate>;

export const lotIdsOf = (shipment: Pick<ShipmentFields, 'lots'>): string[] =>
  shipment.lots.map(({ lotId }) => lotId);
