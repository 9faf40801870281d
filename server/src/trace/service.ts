import type { User } from '@runut/domain/account/account';
import {
  joinAdjacent,
  MAX_STAGE_ITEMS,
  type Trace,
  type TraceStart,
} from '@runut/domain/evidence/trace';
import { totalBoxes } from '@runut/domain/shipment/shipment';
import type { Queryable } from '../database/database';
import { findLabel, listDestinations, lotStage, orchardStage, shipmentStage } from './queries';
import { readStart } from './starts';

export async function traceFrom(db: Queryable, user: User, from: TraceStart): Promise<Trace> {
  const start = await readStart(db, user, from);
  const label = start.kind === 'label' ? await findLabel(db, start.id) : null;
  const [orchards, lots, shipments, destinations] = await Promise.all([
    orchardStage(db, start),
    lotStage(db, start),
    shipmentStage(db, user, start, label?.shipmentId ?? start.id),
    listDestinations(db, user, start),
  ]);
  for (const shipment of shipments.items) shipment.boxRanges = joinAdjacent(shipment.boxRanges);
  return {
    start,
    label,
    orchards,
    lots,
    shipments,
    destinations: { items: destinations.slice(0, MAX_STAGE_ITEMS), total: destinations.length },
    boxes: totalBoxes(destinations),
  };
}
