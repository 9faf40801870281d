import { beforeEach, expect, test, vi } from 'vitest';
import { photoUri } from '../../services/records/photo-source';
import { removePhoto } from '../../services/records/photos';
import { decideShipment, submitShipment } from '../../services/records/shipments';
import { createFakeServer } from '../fake/server';
import { usePhones } from '../support/phones';
import { saveHouse, saveLot, saveOrchard, saveShipment, takePhoto } from '../support/work';

const openPhone = usePhones();
let server, grower, phone, orchard;

beforeEach(async () => {
  server = createFakeServer();
  grower = server.as('operator');
  phone = await openPhone(server, grower);
  orchard = await saveOrchard(phone);
});

const progressOf = ({ statuses }) => [
  ...new Set(statuses.map(({ progress }) => progress && `${progress.done}/${progress.total}`)),
];

test('a first pull shows its progress, and goes on where a restart cut it off', async () => {
  for (let count = 0; count < 6; count += 1) await saveLot(phone, orchard);
  const officer = server.as('officer', 'BA');
  const office = await openPhone(server, officer);
  server.pageSize = 2;
  server.changeAccount(officer.user, { regionCode: 'ST' });
  let pulls = 0;
  office.diesAt = (name) => name === 'pull' && (pulls += 1) === 3;
  await office.sync();
  expect(progressOf(office)).toEqual([null, '2/7', '4/7']);

  office.statuses.length = 0;
  await office.restart();
  await office.rest();
  expect(progressOf(office)).toEqual(['4/7', '6/7', null]);
  expect(await office.all('lots')).toHaveLength(6);
});

test('a change of region takes others’ records and photos off the phone, and keeps a queued decision', async () => {
  const lot = await saveLot(phone, orchard);
  await takePhoto(phone, lot);
  await phone.rest();
  const packing = await openPhone(server, server.as('packhouse_admin'));
  await submitShipment(packing.session, await saveShipment(packing, await saveHouse(packing), lot));
  const officer = server.as('officer');
  const office = await openPhone(server, officer);
  const thumbnail = { id: (await office.all('photos'))[0].id, isOwn: false, size: 'thumbnail' };
  await photoUri(office.session, thumbnail);
  await office.setOnline(false);
  await expect(photoUri(office.session, thumbnail)).resolves.toContain('cache');
  await decideShipment(office.session, (await office.all('shipments'))[0], { qcStatus: 'passed' });

  server.changeAccount(officer.user, { regionCode: 'BA' });
  await office.setOnline(true);
  expect(office.session.user.regionCode).toBe('BA');
  for (const kind of ['orchards', 'lots', 'photos', 'packingHouses', 'shipments'])
    expect(await office.all(kind)).toEqual([]);
  expect(await office.session.db.all('SELECT doc FROM server_copies')).toEqual([{ doc: null }]);
  await expect(photoUri(office.session, thumbnail)).rejects.toMatchObject({ status: 404 });
  expect(await office.queue()).toMatchObject([
    { action: 'decide', state: 'failed', canOpen: false },
  ]);
});

test('a withdrawal that is not found only because the officer has moved is not taken as done', async () => {
  await takePhoto(phone, await saveLot(phone, orchard), new Uint8Array(10));
  await phone.rest();
  const officer = server.as('officer');
  const office = await openPhone(server, officer);
  await office.setOnline(false);
  await removePhoto(office.session, (await office.all('photos'))[0]);
  server.changeAccount(officer.user, { regionCode: 'BA' });
  await office.setOnline(true);
  expect(await office.states()).toEqual(['not_found']);
});

test('unsent work outlasts a change of role, and is sent when the role comes back', async () => {
  await phone.setOnline(false);
  await takePhoto(phone, await saveLot(phone, orchard));
  server.changeAccount(grower.user, { role: 'packhouse_admin' });
  await phone.setOnline(true);
  expect([await phone.all('orchards'), await phone.states()]).toEqual([
    [],
    ['wrong_role', 'heldBack'],
  ]);

  server.changeAccount(grower.user, { role: 'operator' });
  await phone.sync();
  await phone.sync();
  expect(await phone.all('photos')).toMatchObject([{ uploadState: 'done' }]);
});

test('the app pulls every minute while it is in front, and not in the background', async () => {
  let pulls = 0;
  await phone.rest();
  phone.diesAt = (name) => void (name === 'pull' && (pulls += 1));
  await phone.wait(60_000);
  expect(pulls).toBe(1);
  phone.device.network.inFront = false;
  for (let minutes = 0; minutes < 5; minutes += 1) await phone.wait(60_000);
  expect(pulls).toBe(2);
  phone.device.network.inFront = true;
  await phone.setOnline(true);
  await phone.wait(60_000);
  expect(pulls).toBe(4);
});

test('on a slow link Save gives up waiting after four seconds, and the write still arrives', async () => {
  await phone.rest();
  server.mode = 'slow';
  const saving = saveLot(phone, orchard);
  await vi.advanceTimersByTimeAsync(4_000);
  const { id, lotCode } = await saving;
  expect(lotCode).toMatch(/-001-P$/);
  server.mode = 'online';
  await phone.wait(server.delayMs);
  expect((await phone.find('lots', id)).lotCode).toMatch(/-001$/);
});
