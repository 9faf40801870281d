import { addLot, addOrchard, addShipment } from '@runut/server/test/records';
import { beforeEach, describe, expect, test } from 'vitest';
import { readClash } from '../../services/records/clash';
import { changeLot, removeLot } from '../../services/records/lots';
import { changeOrchard } from '../../services/records/orchards';
import { removePhoto } from '../../services/records/photos';
import { decideShipment, submitShipment } from '../../services/records/shipments';
import { backUp } from '../support/backup';
import { dropRequest, isPull } from '../support/faults';
import { itemsAt, usePhonesOnServer } from '../support/phones';
import { saveHouse, saveLot, saveOrchard, saveShipment, takePhoto } from '../support/work';

const { server, openPhone } = usePhonesOnServer();
let team, grower, orchard, lot, phone;

beforeEach(async () => {
  ({ grower } = team = await server.team());
  orchard = await addOrchard(grower);
  lot = await addLot(grower, { orchardId: orchard.id });
  phone = await openPhone(grower);
});

const codesOf = (lots) => Object.fromEntries(lots.map(({ id, lotCode }) => [id, lotCode]));
const photoOf = async ({ id }) =>
  grower.must('GET', `/photos/${(await itemsAt(grower, `/lots/${id}/photos`))[0].id}`);

describe.for(['restoreDump', 'restoreDisk'])('after %s', (restore) => {
  test('records, edits, deletions and photos are sent again, and lots keep their codes', async () => {
    const doomed = await saveLot(phone, orchard);
    await phone.auth.signOut();
    await phone.rest();
    const backup = await backUp(server);
    await phone.signIn(grower);
    const second = await saveOrchard(phone);
    await removeLot(phone.session, await saveLot(phone, second));
    const lost = [await saveLot(phone, second), await saveLot(phone, orchard)];
    const bytes = await takePhoto(phone, lost[0]);
    await changeLot(phone.session, lot, { notes: 'After the backup' });
    await removeLot(phone.session, doomed);
    await phone.setOnline(false);
    const unsent = await saveLot(phone, orchard);

    await backup[restore]();
    phone.server.pageSize = 1;
    await phone.setOnline(true);
    expect(phone.session).toBeUndefined();
    await phone.signIn(grower);
    await phone.rest();

    expect(await phone.queue()).toEqual([]);
    expect(codesOf(await itemsAt(grower, '/lots'))).toEqual({
      ...codesOf([lot, ...lost]),
      [unsent.id]: unsent.lotCode.replace(/-P$/, ''),
    });
    expect((await grower.must('GET', `/lots/${lot.id}`)).notes).toBe('After the backup');
    expect(await photoOf(lost[0])).toEqual(bytes);
  });

  test('so are writes that no pull had followed', async () => {
    const backup = await backUp(server);
    phone.server.planned = Array(9).fill({ matches: isPull, fault: dropRequest });
    const lost = await saveLot(phone, orchard);
    await phone.rest();
    expect(lost.syncState).toBe('synced');
    await backup[restore]();
    phone.server.planned = [];
    await phone.sync();
    expect(codesOf(await itemsAt(grower, '/lots'))).toEqual(codesOf([lot, lost]));
  });

  test('a write that is refused before the phone has heard of it goes through by itself', async () => {
    const backup = await backUp(server);
    const second = await saveOrchard(phone);
    const first = await saveLot(phone, second);
    await phone.rest();
    await backup[restore]();
    const bytes = await takePhoto(phone, first);
    expect((await saveLot(phone, second)).lotCode).toMatch(/-002$/);
    await phone.rest();
    expect(await photoOf(first)).toEqual(bytes);
  });
});

test('a photo can be deleted while the server lacks it', async () => {
  const backup = await backUp(server);
  await takePhoto(phone, lot);
  await phone.rest();
  await backup.restoreDump();
  await removePhoto(phone.session, (await phone.all('photos'))[0]);
  await phone.sync();
  expect([await itemsAt(grower, `/lots/${lot.id}/photos`), await phone.queue()]).toEqual([[], []]);
});

test('a shipment comes back as a draft once the grower’s phone has brought back its lot', async () => {
  const packing = await openPhone(team.packer);
  const backup = await backUp(server);
  const lost = await saveLot(phone, orchard);
  await packing.sync();
  const shipment = await saveShipment(packing, await saveHouse(packing), lost);
  await submitShipment(packing.session, shipment);
  await packing.rest();
  await backup.restoreDump();

  await packing.sync();
  expect(await packing.states()).toEqual(['lot_unavailable']);
  expect(await packing.all('shipments')).toMatchObject([{ qcStatus: 'draft' }]);
  await phone.sync();
  await packing.sync();
  expect(await itemsAt(team.packer, '/shipments')).toMatchObject([
    { id: shipment.id, lots: shipment.lots },
  ]);
});

test('a phone with an older copy cannot silently undo the edit on the user’s other phone', async () => {
  const other = await openPhone(grower);
  const backup = await backUp(server);
  const second = await saveOrchard(phone, { name: 'Old' });
  await other.sync();
  await changeOrchard(phone.session, second, { name: 'New' });
  await phone.rest();
  await backup.restoreDump();
  await other.sync();
  await phone.sync();
  const clash = await readClash(phone.session.db, (await phone.queue())[0].seq);
  expect(clash).toMatchObject({ fields: ['name'], mine: { name: 'New' }, theirs: { name: 'Old' } });
});

test('a queued decision does not apply to other contents under the same version number', async () => {
  const { id } = await addShipment(team);
  const office = await openPhone(team.officer);
  const backup = await backUp(server);
  async function submitFor(destPort) {
    await team.packer.must('PATCH', `/shipments/${id}`, { destPort });
    return team.packer.must('POST', `/shipments/${id}/submit`);
  }
  const seen = await submitFor('Nansha');
  await office.sync();
  await office.setOnline(false);
  await decideShipment(office.session, seen, { qcStatus: 'failed', qcReason: 'Wrong port' });
  await backup.restoreDump();
  expect((await submitFor('Shekou')).version).toBe(seen.version);
  await office.setOnline(true);
  expect(await office.states()).toEqual(['stale_version']);
});

test('an account that is made again after a restore sends its records again', async () => {
  const backup = await backUp(server);
  const lost = await server.as('operator');
  const own = await openPhone(lost);
  const harvest = await saveLot(own, await saveOrchard(own));
  await own.rest();
  await backup.restoreDump();
  await own.sync();

  const remade = await server.as('operator', 'ST', { email: lost.user.email });
  await own.signIn(remade);
  await own.restart();
  await own.sync();
  expect(codesOf(await itemsAt(remade, '/lots'))).toEqual(codesOf([harvest]));
});

test('without a restore, an email that passes to another account brings no work along', async () => {
  await phone.setOnline(false);
  await saveOrchard(phone);
  await phone.auth.signOut();
  await phone.setOnline(true);
  await server.query('UPDATE users SET email = NULL, active = false WHERE id = $1', [
    grower.user.id,
  ]);
  await phone.signIn(await server.as('operator', 'ST', { email: grower.user.email }));
  await phone.sync();
  expect([await phone.all('orchards'), await phone.queue()]).toEqual([[], []]);
});
