import type { Shipment, ShipmentEvent } from '../shipment/shipment';
import type { Hold } from './hold';

export interface HistoryEntry extends Omit<ShipmentEvent, 'status'> {
  step: ShipmentEvent['status'] | 'held' | 'lifted';
  /** What the hold was on, for `held` and `lifted`. */
  target: Pick<Hold, 'targetKind' | 'targetName'> | null;
}

function entriesOf(hold: Hold): HistoryEntry[] {
  const { targetKind, targetName, createdAt, placedByName, reason, liftedAt, liftedByName } = hold;
  const target = { targetKind, targetName };
  const held = { step: 'held', at: createdAt, actorName: placedByName, reason, target } as const;
  if (liftedAt === null) return [held];
  return [
    held,
    { step: 'lifted', at: liftedAt, actorName: liftedByName ?? '', reason: null, target },
  ];
}

/** A shipment's QC steps and the holds on its `holdableIds` that stood in its lifetime, oldest first. */
export const historyOf = (
  shipment: Pick<Shipment, 'history' | 'createdAt'>,
  holds: readonly Hold[],
): HistoryEntry[] =>
  [
    ...shipment.history.map(({ status, ...event }) => ({ step: status, ...event, target: null })),
    ...holds
      .filter(({ liftedAt }) => liftedAt === null || liftedAt > shipment.createdAt)
      .flatMap(entriesOf),
  ].sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
