import type { User } from '@runut/domain/account/account';
import { holdableIds } from '@runut/domain/evidence/hold';
import type { LabelRequest } from '@runut/domain/label/label';
import { canonicalSplit, issuedRun, labelsOfRun } from '@runut/domain/label/ranges';
import { Problem } from '@runut/domain/problem/problem';
import type { Queryable } from '../database/database';
import { assertNotHeld } from '../holds/queries';
import { lock } from '../records/resource';
import type { Change } from '../records/write';
import { shipments } from '../shipments/resources';
import { insertLabels, insertRun, resendShipment, type ShipmentRun } from './queries';

/** Issues serials for a split. A split that already has serials keeps them. */
export async function issueLabels(
  tx: Queryable,
  user: User,
  { shipmentId, boxesPerLabel: wanted }: LabelRequest,
  verifyBaseUrl: string,
): Promise<Change<ShipmentRun>> {
  const shipment = await lock(tx, shipments, user, shipmentId);
  if (shipment.qcStatus !== 'passed') throw new Problem('not_passed');
  await assertNotHeld(tx, holdableIds(shipment));

  const issued = issuedRun(shipment, wanted);
  if (issued) {
    const reprint = { ...issued, shipmentId };
    return { before: reprint, after: reprint };
  }

  const boxesPerLabel = canonicalSplit(shipment.lots, wanted);
  const firstNumber = shipment.labelRuns.reduce((next, run) => next + run.labelCount, 1);
  const run = { shipmentId, boxesPerLabel, firstNumber, verifyBaseUrl };
  const labels = labelsOfRun(shipment, run);
  await insertLabels(tx, shipmentId, labels);
  await resendShipment(tx, shipmentId);
  return { after: await insertRun(tx, { ...run, labelCount: labels.length }) };
}
