import { addLot, addOrchard, addShipment } from '../records';
import { load } from './steps';

/**
 * Two orchards and two packers. `shared` is in both of the first two containers, and `sibling`,
 * from the same orchard, follows it in the rival's.
 */
export async function addSeason(server) {
  const team = await server.team();
  const { grower, packer } = team;
  const rival = await server.as('packhouse_admin');
  const orchard = await addOrchard(grower, {
    name: 'Kebun Tepi Sungai',
    gaccRegNo: 'ID-ST-OR-0207',
  });
  const shared = await addLot(grower, { orchardId: orchard.id });
  const sibling = await addLot(grower, { orchardId: orchard.id });
  const unshipped = await addLot(grower, { orchardId: orchard.id });
  const other = await addLot(grower);

  const first = await addShipment(team, 'passed', {
    lots: [load(other, 30), load(shared, 10, 80.5)],
  });
  const second = await addShipment({ ...team, packer: rival }, 'submitted', {
    ...{ containerNo: 'MSKU9070323', buyerName: 'Rival Buyer', destPort: 'Nansha' },
    lots: [load(await addLot(grower), 5), load(shared, 20), load(sibling, 7)],
  });
  const third = await addShipment(team, 'draft', { destPort: 'QINZHOU', lots: [load(sibling, 3)] });
  const issued = await packer.must('POST', '/labels', { shipmentId: first.id, boxesPerLabel: 5 });
  const label = issued.items.at(-1);
  return {
    ...team,
    rival,
    orchard,
    shared,
    sibling,
    unshipped,
    other,
    first,
    second,
    third,
    label,
  };
}
