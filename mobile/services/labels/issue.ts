import { issuedRun } from '@runut/domain/label/ranges';
import type { LabelRun, Shipment } from '@runut/domain/shipment/shipment';
import { isRefusal } from '../api/api-error';
import { requireRecord } from '../records/save';
import type { Session } from '../session/session';
import { takeFromServer } from '../sync/overlay';

const REPRINT_PATIENCE_MS = 3_000;

/** A reprint asks too, for a hold that this phone has not heard of, but it needs no answer. */
function orKnownRun(asked: Promise<LabelRun>, known: LabelRun): Promise<LabelRun> {
  return Promise.race([
    asked.catch((error: unknown) => {
      if (isRefusal(error)) throw error;
      return known;
    }),
    new Promise<LabelRun>((resolve) => setTimeout(() => resolve(known), REPRINT_PATIENCE_MS)),
  ]);
}

/** The shipment with serials for a split. They are kept on the phone, which then prints offline. */
export async function withSerials(
  { api, db }: Pick<Session, 'api' | 'db'>,
  shipment: Shipment,
  boxesPerLabel: number | null,
): Promise<Shipment> {
  const known = issuedRun(shipment, boxesPerLabel);
  const asked = api.issueLabels({ shipmentId: shipment.id, boxesPerLabel });
  const run = await (known ? orKnownRun(asked, known) : asked);
  if (run.id === known?.id) return shipment;

  return db.write(async (tx) => {
    const { syncState, ...stored } = await requireRecord(tx, 'shipments', shipment.id);
    const others = stored.labelRuns.filter((other) => other.boxesPerLabel !== run.boxesPerLabel);
    const issued = { ...stored, labelRuns: [...others, run] };
    await takeFromServer(tx, 'shipments', [issued]);
    return issued;
  });
}
