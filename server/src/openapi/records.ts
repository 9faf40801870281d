import type { Hold } from '@runut/domain/evidence/hold';
import { holdTarget } from '@runut/domain/evidence/hold';
import type { IssuedLabels, Label } from '@runut/domain/label/label';
import type { Lot } from '@runut/domain/lot/lot';
import { COMMODITIES } from '@runut/domain/orchard/commodity';
import type { Orchard } from '@runut/domain/orchard/orchard';
import type { PackingHouse } from '@runut/domain/packing-house/packing-house';
import type { ExpectedPhoto, StoredPhoto } from '@runut/domain/photo/photo';
import type { DeletionRequest } from '@runut/domain/account/account';
import { placeFields } from '@runut/domain/place/location';
import { REGION_CODES } from '@runut/domain/place/regions';
import { QC_STATUSES } from '@runut/domain/shipment/qc';
import type {
  Delivery,
  LabelRun,
  Shipment,
  ShipmentEvent,
  ShipmentLot,
} from '@runut/domain/shipment/shipment';
import { z } from 'zod';
import { pageOf, shapeOf } from './shape';

const id = z.guid();
const text = z.string();
const day = z.iso.date();
const time = z.iso.datetime();
const qcStatus = z.enum(QC_STATUSES);
export const regionReply = z
  .enum(REGION_CODES)
  .meta({ id: 'RegionCode', description: 'A province.' });

const deletable = { id, createdAt: time, deletedAt: time.nullable() };
const versioned = { ...deletable, version: z.int(), updatedAt: time };
const point = { lat: z.number(), lng: z.number() };
const place = {
  ...point,
  accuracyM: z.number().nullable(),
  locationSource: placeFields.locationSource.unwrap(),
};
const produce = { commodity: z.enum(COMMODITIES), commodityOther: text.nullable() };
const harvest = {
  ...produce,
  lotCode: text,
  harvestDate: day,
  orchardId: id,
  orchardName: text,
  gaccRegNo: text,
};
const load = { lotId: id, boxes: z.int(), netWeightKg: z.number() };

export const orchardReply = shapeOf<Orchard>()({
  ...versioned,
  ...place,
  ...produce,
  ownerUserId: id,
  regionCode: regionReply,
  shortId: text,
  name: text,
  gaccRegNo: text,
  areaHa: z.number(),
  ownerName: text,
  ownerIdNo: text.nullable().describe('An officer gets it only by reading the one orchard.'),
}).meta({ id: 'Orchard' });

export const packingHouseReply = shapeOf<PackingHouse>()({
  ...versioned,
  ...place,
  adminUserId: id,
  regionCode: regionReply,
  name: text,
  regNo: text,
  addressText: text,
  contactName: text,
}).meta({ id: 'PackingHouse' });

export const lotReply = shapeOf<Lot>()({
  ...versioned,
  ...harvest,
  regionCode: regionReply,
  estWeightKg: z.number(),
  claimedKg: z.number().describe('What submitted and passed shipments take from the lot.'),
  notes: text,
  createdBy: id,
}).meta({ id: 'Lot' });

export const storedPhotoReply = shapeOf<StoredPhoto>()({
  ...deletable,
  ...point,
  lotId: id,
  uploadState: z.literal('done'),
  storageKey: text,
  takenAt: z.iso.datetime({ offset: true }),
  accuracyM: z.number(),
  mocked: z.boolean().describe('The phone said that the fix came from a mock-location app.'),
  stampedCode: text.describe('The lot code that the banner shows.'),
  sizeBytes: z.int(),
  uploadedAt: time,
}).meta({ id: 'StoredPhoto' });

const expectedPhotoReply = shapeOf<ExpectedPhoto>()({
  ...deletable,
  lotId: id,
  uploadState: z.literal('queued'),
}).meta({ id: 'ExpectedPhoto', description: 'Announced, and still on the phone.' });

export const photoReply = z
  .discriminatedUnion('uploadState', [storedPhotoReply, expectedPhotoReply])
  .meta({ id: 'Photo' });

const labelRunReply = shapeOf<LabelRun>()({
  id,
  boxesPerLabel: z.int().nullable().describe('Null for one label a lot.'),
  firstNumber: z.int(),
  labelCount: z.int(),
  verifyBaseUrl: text,
  createdAt: time,
}).meta({ id: 'LabelRun', description: 'One split of a shipment into labels.' });

export const labelReply = shapeOf<Label>()({
  id,
  shipmentId: id,
  lotId: id,
  runId: id,
  number: z.int(),
  serial: text,
  verifyUrl: text,
  boxFrom: z.int(),
  boxTo: z.int(),
  netWeightKg: z.number(),
  createdAt: time,
}).meta({ id: 'Label' });

export const issuedLabelsReply = shapeOf<IssuedLabels>()({
  run: labelRunReply,
  ...pageOf(labelReply).shape,
});

export const shipmentReply = shapeOf<Shipment>()({
  ...versioned,
  shortId: text,
  regionCode: regionReply,
  packingHouseId: id,
  packingHouseName: text,
  packingHouseRegNo: text,
  buyerName: text,
  buyerCountry: text,
  destPort: text,
  containerNo: text,
  sealNo: text,
  plannedShipDate: day,
  totalBoxes: z.int(),
  lots: z.array(shapeOf<ShipmentLot>()({ ...load, ...harvest })).describe('In box order.'),
  qcStatus,
  qcReason: text.nullable(),
  qcOfficerId: id.nullable(),
  qcAt: time.nullable(),
  history: z.array(
    shapeOf<ShipmentEvent>()({
      status: qcStatus.exclude(['draft']),
      at: time,
      actorName: text,
      reason: text.nullable(),
    }),
  ),
  labelRuns: z.array(labelRunReply),
}).meta({ id: 'Shipment' });

export const deliveryReply = shapeOf<Delivery>()({
  ...deletable,
  ...load,
  shipmentId: id,
  packingHouseName: text,
  plannedShipDate: day,
  qcStatus,
}).meta({ id: 'Delivery', description: 'What a grower sees of a shipment that holds their lot.' });

export const holdReply = shapeOf<Hold>()({
  id,
  ...holdTarget.shape,
  targetName: text,
  reason: text.nullable().describe('Null for a packing house that has nothing under the hold.'),
  placedByName: text,
  createdAt: time,
  liftedByName: text.nullable(),
  liftedAt: time.nullable(),
}).meta({ id: 'Hold' });

export const deletionRequestReply = shapeOf<DeletionRequest>()({
  id,
  userId: id,
  createdAt: time,
  status: z.enum(['open', 'done']),
}).meta({ id: 'DeletionRequest' });
