import type { Shipment } from '../shipment/shipment';
import type { Facts } from './facts';
import { FINDING_CODES, type Observation } from './finding';
import { checkPhotos } from './photo-rules';
import { checkContainer, checkLot, checkOrchard, checkWeight } from './record-rules';

type Examined = Pick<Shipment, 'containerNo' | 'sealNo' | 'qcStatus'>;

function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string) {
  const groups: Record<string, Item[]> = {};
  for (const item of items) (groups[keyOf(item)] ??= []).push(item);
  return groups;
}

function* observe(shipment: Examined, facts: Facts): Generator<Observation> {
  const lotsByOrchard = groupBy(facts.lots, ({ orchardId }) => orchardId);
  const photosByLot = groupBy(facts.photos, ({ lotId }) => lotId);
  yield* checkContainer(shipment, facts.seal);
  for (const orchard of facts.orchards) {
    yield* checkOrchard(orchard);
    for (const lot of lotsByOrchard[orchard.id] ?? []) {
      const photos = photosByLot[lot.id] ?? [];
      yield* checkWeight(lot, shipment.qcStatus);
      yield* checkLot(lot, photos.length);
      yield* checkPhotos(photos, lot, orchard);
    }
  }
}

const rank = ({ code }: Observation) => FINDING_CODES.indexOf(code);

/** Runs every rule over a shipment. The gravest findings come first. */
export const examine = (shipment: Examined, facts: Facts): Observation[] =>
  [...observe(shipment, facts)].sort((one, other) => rank(one) - rank(other));
