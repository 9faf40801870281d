import { randomUUID } from 'node:crypto';
import { addLot, addOrchard as addServerOrchard, addShipment } from '@runut/server/test/records';
import { orchardInput } from '@runut/server/test/samples';
import { beforeEach, expect, test } from 'vitest';
import { changeLot, removeLot } from '../../services/records/lots';
import { addOrchard, changeOrchard, removeOrchard } from '../../services/records/orchards';
import { removeHouse } from '../../services/records/packing-houses';
import { discardItem, entriesGoingWith } from '../../services/records/queue';
import { changeShipment, submitShipment } from '../../services/records/shipments';
import { halfReply, isWrite, loseReply, serverSays } from '../support/faults';
import { itemsAt, usePhonesOnServer } from '../support/phones';
import { saveHouse, saveLot, saveOrchard, saveShipment, takePhoto } from '../support/work';

const { server, openPhone } = usePhonesOnServer();
let team, grower, orchard, lot, phone;

beforeEach(async () => {
  ({ grower } = team = await server.team());
  orchard = await addServerOrchard(grower);
  lot = await addLot(grower, { orchardId: orchard.id });
  phone = await openPhone(grower);
});

const discardFirst = async (on = phone) => discardItem(on.session, (await on.queue())[0]);

test('online, a lot has its final code when Save ends', async () => {
  expect((await saveLot(phone, orchard)).lotCode).toMatch(/-002$/);
});

test('online, another grower’s GACC number is refused on its field, for both of two taps', async () => {
  const input = orchardInput({
    gaccRegNo: (await addServerOrchard(await server.as('operator'))).gaccRegNo,
  });
  const id = randomUUID();
  const taps = await Promise.allSettled([1, 2].map(() => addOrchard(phone.session, id, input)));
  expect(taps.map(({ reason }) => reason?.failure.fields.gaccRegNo.code)).toEqual(
    Array(2).fill('duplicate_gacc'),
  );
  expect([await phone.find('orchards', id), await phone.queue()]).toEqual([null, []]);
});

test.for([
  ['408', serverSays(408, 'unavailable')],
  ['429', serverSays(429, 'too_many_attempts')],
  ['500', serverSays(500, 'server_fault')],
  ['half a reply', halfReply],
])(
  '%s leaves a write queued, the pull still happens, and it is sent again unasked',
  async ([, fault]) => {
    await addServerOrchard(grower);
    phone.server.next(isWrite, fault);
    await saveLot(phone, orchard);
    expect(await phone.states()).toEqual(['waiting']);
    expect(await phone.all('orchards')).toHaveLength(2);
    await phone.wait(5_000);
    expect(await itemsAt(grower, '/lots')).toHaveLength(2);
  },
);

test('a passing fault keeps the order, and a write that always faults stops holding up the rest', async () => {
  await phone.setOnline(false);
  await saveOrchard(phone);
  await saveLot(phone, orchard);
  const fault = serverSays(500, 'server_fault');
  phone.server.planned = Array(9).fill({ matches: (call) => call === 'POST /orchards', fault });
  await phone.setOnline(true);
  await phone.sync();
  expect(await phone.queue()).toHaveLength(2);
  await phone.sync();
  expect(await phone.queue()).toMatchObject([{ kind: 'orchards', state: 'waiting' }]);
});

test('discarding an orchard names and drops its lots and photos, with their files', async () => {
  await phone.setOnline(false);
  await takePhoto(phone, await saveLot(phone, await saveOrchard(phone)));
  const other = await saveLot(phone, orchard);
  const going = await entriesGoingWith(phone.session, (await phone.queue())[0]);
  expect(going.map(({ kind }) => kind)).toEqual(['orchards', 'lots', 'photos']);
  await discardFirst();
  await phone.rest();
  expect(await phone.queue()).toMatchObject([{ recordId: other.id }]);
  expect([await phone.all('photos'), await phone.files()]).toEqual([[], []]);
});

test('a discarded create that did reach the server is deleted there', async () => {
  phone.server.next(isWrite, loseReply);
  await takePhoto(phone, lot);
  await phone.rest();
  expect(await itemsAt(grower, `/lots/${lot.id}/photos`)).toHaveLength(1);
  await discardFirst();
  await phone.rest();
  expect(await itemsAt(grower, `/lots/${lot.id}/photos`)).toEqual([]);
});

test('what is made and deleted offline is never sent', async () => {
  await phone.setOnline(false);
  const made = await saveOrchard(phone);
  const harvest = await saveLot(phone, made);
  await takePhoto(phone, harvest);
  await removeLot(phone.session, harvest);
  await removeOrchard(phone.session, made);
  await phone.setOnline(true);
  expect([phone.server.calls.filter(isWrite), await phone.files()]).toEqual([[], []]);
});

test('of a record deleted elsewhere, a deletion succeeds and an edit is shown as failed', async () => {
  const second = await saveLot(phone, orchard);
  await phone.setOnline(false);
  await changeLot(phone.session, lot, { notes: 'Too late' });
  await takePhoto(phone, lot);
  await removeLot(phone.session, second);
  for (const { id } of [lot, second]) await grower.must('DELETE', `/lots/${id}`);
  await phone.setOnline(true);
  expect(await phone.queue()).toMatchObject([
    { action: 'edit', failure: { code: 'not_found' }, canOpen: false },
  ]);
  expect([await phone.all('lots'), await phone.files()]).toEqual([[], []]);
});

test('a refused deletion brings back the record and its orchard', async () => {
  await phone.setOnline(false);
  await removeLot(phone.session, lot);
  await removeOrchard(phone.session, orchard);
  await addShipment(team, 'draft', { lotIds: [lot.id] });
  await phone.setOnline(true);
  expect(await phone.states()).toEqual(['lot_in_shipment', 'orchard_has_lots']);
  expect([(await phone.all('lots')).length, (await phone.all('orchards')).length]).toEqual([1, 1]);
});

test('an unsent rename shows on the orchard’s lots, through pulls, until it is discarded', async () => {
  const names = async () => (await phone.all('lots')).map(({ orchardName }) => orchardName);
  const { gaccRegNo } = await addServerOrchard(await server.as('operator'));
  await phone.setOnline(false);
  await saveLot(phone, orchard);
  await changeOrchard(phone.session, orchard, { name: 'Kebun Baru', gaccRegNo });
  expect(await names()).toEqual(['Kebun Baru', 'Kebun Baru']);
  await phone.setOnline(true);
  expect(await names()).toEqual(['Kebun Baru', 'Kebun Baru']);
  await discardFirst();
  expect(await names()).toEqual([orchard.name, orchard.name]);
});

test('discarding a new house undoes a shipment’s move to it, and keeps the rest of that edit', async () => {
  const shipment = await addShipment(team);
  const packing = await openPhone(team.packer);
  await packing.setOnline(false);
  const house = await saveHouse(packing, { name: 'Second house' });
  await changeShipment(packing.session, shipment, { packingHouseId: house.id, destPort: 'Nansha' });
  await submitShipment(packing.session, await packing.find('shipments', shipment.id));
  await discardFirst(packing);
  await packing.setOnline(true);
  const { packingHouseName } = shipment;
  expect(await packing.all('shipments')).toMatchObject([
    { packingHouseName, destPort: 'Nansha', qcStatus: 'draft', syncState: 'synced' },
  ]);
});

test('deleting an unsent house does not take along a shipment that has left it', async () => {
  const packing = await openPhone(team.packer);
  await packing.setOnline(false);
  const [first, second] = [await saveHouse(packing), await saveHouse(packing)];
  await changeShipment(packing.session, await saveShipment(packing, first, lot), {
    packingHouseId: second.id,
  });
  await removeHouse(packing.session, first);
  await packing.setOnline(true);
  expect(await itemsAt(team.packer, '/shipments')).toMatchObject([{ packingHouseId: second.id }]);
  expect(await itemsAt(team.packer, '/packing-houses')).toMatchObject([{ id: second.id }]);
});
