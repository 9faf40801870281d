import {
  MAX_STAGE_ITEMS,
  traceStart,
  type Trace,
  type TracedDestination,
  type TracedLot,
  type TracedOrchard,
  type TracedShipment,
  type TraceMatch,
  type TraceMatches,
} from '@runut/domain/evidence/trace';
import { z } from 'zod';
import { lotReply, orchardReply, shipmentReply } from '../openapi/records';
import { shapeOf } from '../openapi/shape';
import { pick } from '../records/pick';

const link = { id: z.guid(), onHold: z.boolean() };
const boxSpan = z.object({ boxFrom: z.int(), boxTo: z.int() });
const port = pick(shipmentReply.shape, ['buyerCountry', 'destPort']);

const stageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item).max(MAX_STAGE_ITEMS), total: z.int() });

const match = shapeOf<TraceMatch>()({
  ...traceStart.shape,
  name: z.string(),
  detail: z.string(),
  date: z.iso.date().nullable(),
}).meta({ id: 'TraceMatch' });

const orchard = shapeOf<TracedOrchard>()({
  ...link,
  ...pick(orchardReply.shape, ['name', 'gaccRegNo', 'commodity', 'commodityOther']),
});

const lot = shapeOf<TracedLot>()({
  ...link,
  ...pick(lotReply.shape, ['orchardId', 'orchardName', 'lotCode', 'harvestDate']),
  ...pick(lotReply.shape, ['estWeightKg', 'claimedKg']),
});

const shipment = shapeOf<TracedShipment>()({
  ...link,
  ...port,
  ...pick(shipmentReply.shape, ['containerNo', 'packingHouseName', 'plannedShipDate']),
  ...pick(shipmentReply.shape, ['qcStatus', 'buyerName', 'totalBoxes']),
  boxes: z.int().describe('How many of its boxes hold the traced lots.'),
  boxRanges: z.array(boxSpan),
});

const destination = shapeOf<TracedDestination>()({
  ...port,
  shipments: z.int(),
  boxes: z.int(),
  passedBoxes: z.int(),
});

export const matchesReply = shapeOf<TraceMatches>()({
  items: z.array(match),
  hasMore: z.boolean(),
});

export const traceReply = shapeOf<Trace>()({
  start: match,
  label: boxSpan.extend({ shipmentId: z.guid(), lotId: z.guid() }).nullable(),
  orchards: stageOf(orchard),
  lots: stageOf(lot),
  shipments: stageOf(shipment),
  destinations: stageOf(destination),
  boxes: z.int(),
});
