import type { User } from '@runut/domain/account/account';
import { findingsOnRecord, type InformedDecision } from '@runut/domain/evidence/finding';
import { holdableIds } from '@runut/domain/evidence/hold';
import {
  assertDecidable,
  assertPhotosArrived,
  assertSubmittable,
  isEditable,
} from '@runut/domain/shipment/qc';
import { lotIdsOf, type Shipment } from '@runut/domain/shipment/shipment';
import type { Queryable } from '../database/database';
import { standingFindings } from '../findings/service';
import { assertNotHeld } from '../holds/queries';
import { lockLots, recountClaims } from '../lots/queries';
import { lotsAwaitingPhotos } from '../photos/queries';
import { read } from '../records/resource';
import { insertEvent, markDecided, markSubmitted, type Step } from './queries';
import { shipments } from './resources';

async function finish(tx: Queryable, shipment: Shipment, step: Step): Promise<Shipment> {
  await recountClaims(tx, lotIdsOf(shipment));
  await insertEvent(tx, step);
  return read(tx, shipments, step.actor, shipment.id);
}

export async function submit(tx: Queryable, actor: User, shipment: Shipment): Promise<Shipment> {
  assertSubmittable(shipment.qcStatus);
  await lockLots(tx, lotIdsOf(shipment));
  await assertNotHeld(tx, holdableIds(shipment));
  assertPhotosArrived(await lotsAwaitingPhotos(tx, lotIdsOf(shipment)));
  await markSubmitted(tx, shipment.id);
  return finish(tx, shipment, {
    shipmentId: shipment.id,
    status: 'submitted',
    actor,
    reason: null,
    findings: [],
  });
}

export async function decide(
  tx: Queryable,
  actor: User,
  shipment: Shipment,
  decision: InformedDecision,
): Promise<Shipment> {
  assertDecidable(shipment.qcStatus, decision);
  await lockLots(tx, lotIdsOf(shipment));
  if (decision.qcStatus === 'passed') await assertNotHeld(tx, holdableIds(shipment));
  const step = {
    shipmentId: shipment.id,
    status: decision.qcStatus,
    actor,
    reason: decision.qcReason || null,
    findings: findingsOnRecord(await standingFindings(tx, shipment), decision),
  };
  await markDecided(tx, step, { thaw: isEditable(step.status) });
  return finish(tx, shipment, step);
}
