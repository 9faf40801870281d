import { z } from 'zod';
import { line } from '../input/text';
import type { Label } from '../label/label';
import type { Lot } from '../lot/lot';
import type { Produce } from '../orchard/commodity';
import type { Orchard } from '../orchard/orchard';
import { recordId } from '../record';
import { MAX_LOTS_PER_SHIPMENT, type Shipment } from '../shipment/shipment';

/** The most that one stage lists. No container has more lots, so its own chain is always whole. */
export const MAX_STAGE_ITEMS = MAX_LOTS_PER_SHIPMENT;
export const MAX_TRACE_MATCHES = 20;

export const traceStart = z.object({
  kind: z.enum(['orchard', 'lot', 'shipment', 'label']),
  id: recordId,
});

export const traceSearch = z.object({ q: line(300) });

export type TraceStart = z.output<typeof traceStart>;

/** A record that typed or scanned text may mean. */
export interface TraceMatch extends TraceStart {
  /** The orchard's name, the lot code, the container number or the serial. */
  name: string;
  /** What tells it from its like: a GACC number, an orchard, a container, or house, port and seal. */
  detail: string;
  /** The harvest date or the planned ship date. */
  date: string | null;
}

export interface TraceMatches {
  items: TraceMatch[];
  /** More records match than are listed. */
  hasMore: boolean;
}

export interface Stage<Item> {
  items: Item[];
  /** More than `items` holds when the stage was cut at `MAX_STAGE_ITEMS`. */
  total: number;
}

type BoxSpan = Pick<Label, 'boxFrom' | 'boxTo'>;

interface Link {
  id: string;
  /** A standing hold covers it, whether placed on it or on something upstream. */
  onHold: boolean;
}

export type TracedOrchard = Link & Produce & Pick<Orchard, 'name' | 'gaccRegNo'>;

export type TracedLot = Link &
  Pick<Lot, 'orchardId' | 'orchardName' | 'lotCode' | 'harvestDate' | 'estWeightKg' | 'claimedKg'>;

export interface TracedShipment
  extends
    Link,
    Pick<Shipment, 'containerNo' | 'packingHouseName' | 'plannedShipDate' | 'qcStatus'>,
    Pick<Shipment, 'buyerName' | 'buyerCountry' | 'destPort' | 'totalBoxes'> {
  /** How many of its boxes hold the traced lots, and which. */
  boxes: number;
  boxRanges: BoxSpan[];
}

export interface TracedDestination extends Pick<Shipment, 'buyerCountry' | 'destPort'> {
  shipments: number;
  boxes: number;
  /** Those of the boxes that have passed QC, and so may have left. */
  passedBoxes: number;
}

/** The lots that a start names, the orchards above them, and everything that they went into. */
export interface Trace {
  start: TraceMatch;
  /** Set when the start is a label. */
  label: Pick<Label, 'shipmentId' | 'lotId' | 'boxFrom' | 'boxTo'> | null;
  orchards: Stage<TracedOrchard>;
  lots: Stage<TracedLot>;
  shipments: Stage<TracedShipment>;
  destinations: Stage<TracedDestination>;
  /** The boxes that hold the traced lots, in all of the shipments. */
  boxes: number;
}

/** Makes 1–40 and 41–80 into 1–80. The spans must be in order. */
export function joinAdjacent(spans: readonly BoxSpan[]): BoxSpan[] {
  const joined: BoxSpan[] = [];
  for (const span of spans) {
    const last = joined[joined.length - 1];
    if (last?.boxTo === span.boxFrom - 1) last.boxTo = span.boxTo;
    else joined.push({ ...span });
  }
  return joined;
}
