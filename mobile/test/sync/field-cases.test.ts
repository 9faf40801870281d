import { randomUUID } from 'node:crypto';
import { addLot as addServerLot, addOrchard } from '@runut/server/test/records';
import { lotInput } from '@runut/server/test/samples';
import { beforeEach, expect, test } from 'vitest';
import { listPhotos } from '../../services/database/photos';
import { addLot, changeLot } from '../../services/records/lots';
import { changeOrchard } from '../../services/records/orchards';
import { retryItem } from '../../services/records/queue';
import { atReply, isUpload, isWrite, loseReply, serverSays, strangerSays } from '../support/faults';
import { itemsAt, usePhonesOnServer } from '../support/phones';
import { saveLot, saveOrchard, takePhoto } from '../support/work';

const { server, openPhone } = usePhonesOnServer();
let grower, orchard, lot, phone;

beforeEach(async () => {
  grower = await server.as('operator');
  orchard = await addOrchard(grower);
  lot = await addServerLot(grower, { orchardId: orchard.id });
  phone = await openPhone(grower);
});

const photosOnServer = async ({ id } = lot) =>
  (await itemsAt(grower, `/lots/${id}/photos`)).map((one) => one.uploadState);
const photosOnPhone = async () =>
  (await listPhotos(phone.session.db, lot.id)).map((one) => one.uploadState);
const sequences = async () =>
  (await itemsAt(grower, '/lots')).map(({ lotCode }) => lotCode.slice(-3)).sort();
const isRefresh = (call) => call === 'POST /auth/refresh';
const ageTokens = (interval) =>
  server.query(
    `UPDATE tokens SET expires_at = expires_at - $1::interval
     WHERE session_id = (SELECT id FROM sessions WHERE user_id = $2 ORDER BY created_at DESC LIMIT 1)`,
    [interval, grower.user.id],
  );

test('one new lot sent five times at once is one lot, and takes one number', async () => {
  const id = randomUUID();
  const write = {
    kind: 'lots',
    action: 'create',
    recordId: id,
    body: lotInput(orchard.id, { id }),
    idempotencyKey: id,
  };
  await Promise.all(Array.from({ length: 5 }, () => phone.session.api.push(write)));
  await saveLot(phone, orchard);
  expect(await sequences()).toEqual(['001', '002', '003']);
});

test('a create whose reply is lost, and then an edit, give one record with the edit', async () => {
  phone.server.next(isWrite, loseReply);
  const made = await saveLot(phone, orchard);
  expect(made.syncState).toBe('local');
  await changeLot(phone.session, made, { notes: 'Picked at dawn' });
  expect((await itemsAt(grower, '/lots')).map(({ notes }) => notes)).toEqual([
    'Picked at dawn',
    '',
  ]);
});

test('a taken GACC number is one failed item, and once it is corrected everything arrives', async () => {
  const { gaccRegNo } = await addOrchard(await server.as('operator'));
  await phone.setOnline(false);
  const second = await saveOrchard(phone, { gaccRegNo });
  const lots = [await saveLot(phone, second), await saveLot(phone, second)];
  for (const one of lots) await takePhoto(phone, one);
  await saveLot(phone, orchard);
  await phone.setOnline(true);
  for (let count = 0; count < 3; count += 1) await phone.sync();
  expect(await phone.states()).toEqual(['duplicate_gacc', ...Array(4).fill('heldBack')]);
  expect(await sequences()).toEqual(['001', '002']);

  await changeOrchard(phone.session, second, { gaccRegNo: `${gaccRegNo}-B` });
  await phone.rest();
  expect(await phone.states()).toEqual([]);
  expect(await sequences()).toEqual(['001', '001', '002', '002']);
  for (const one of lots) expect(await photosOnServer(one)).toEqual(['done']);
});

test('two taps on Save make one lot, and an upload whose reply is lost one photo', async () => {
  const id = randomUUID();
  await Promise.all([1, 2].map(() => addLot(phone.session, id, lotInput(orchard.id))));
  phone.server.next(isUpload, loseReply);
  await takePhoto(phone, lot);
  await phone.rest();
  await phone.wait(5_000);
  expect(await sequences()).toEqual(['001', '002']);
  expect([await photosOnServer(), await photosOnPhone()]).toEqual([['done'], ['done']]);
});

test.for(['before', 'after'])(
  'an app killed just %s an upload finishes it on restart',
  async (moment) => {
    if (moment === 'before') phone.diesAt = (name) => name === 'uploadPhoto';
    else
      phone.server.next(
        isUpload,
        atReply((send) => send(phone.kill())),
      );
    const bytes = await takePhoto(phone, lot);
    await phone.rest();
    expect(phone.isDead).toBe(true);

    await phone.restart();
    await phone.rest();
    expect(await photosOnPhone()).toEqual(['done']);
    expect(await grower.must('GET', `/photos/${(await phone.all('photos'))[0].id}`)).toEqual(bytes);
  },
);

test('an upload answered 503 waits 5 s, 30 s, 2 min and 10 min, then fails until Retry', async () => {
  for (let count = 0; count < 5; count += 1)
    phone.server.next(isUpload, serverSays(503, 'unavailable'));
  const tries = () => phone.server.calls.filter(isUpload).length;
  await takePhoto(phone, lot);
  await phone.rest();
  for (const [index, waitMs] of [5_000, 30_000, 120_000, 600_000].entries()) {
    await phone.wait(waitMs - 1);
    expect([tries(), await photosOnPhone()]).toEqual([index + 1, ['queued']]);
    await phone.wait(1);
    expect(tries()).toBe(index + 2);
  }
  await phone.wait(3_600_000);
  expect([tries(), await photosOnPhone()]).toEqual([5, ['failed']]);

  await retryItem(phone.session, (await phone.queue())[0]);
  await phone.rest();
  expect(await photosOnServer()).toEqual(['done']);
});

test('a second user of a phone neither sees nor sends the first one’s work', async () => {
  await phone.setOnline(false);
  await takePhoto(phone, await saveLot(phone, orchard));
  await phone.auth.signOut();
  await phone.setOnline(true);
  await phone.signIn(await server.as('operator'));
  await phone.sync();
  expect([await phone.all('lots'), await phone.queue(), await phone.files()]).toEqual([[], [], []]);
  expect(await sequences()).toEqual(['001']);

  await phone.auth.signOut();
  await phone.signIn(grower);
  await phone.rest();
  expect(await photosOnServer((await itemsAt(grower, '/lots'))[0])).toEqual(['done']);
});

test('an app started offline opens signed in, and sends its queue unasked on reconnecting', async () => {
  await phone.setOnline(false);
  await saveLot(phone, orchard);
  await phone.restart();
  expect(phone.session.user.id).toBe(grower.user.id);
  await phone.setOnline(true);
  expect(await sequences()).toEqual(['001', '002']);
});

test('five calls that get 401 together share one refresh', async () => {
  await ageTokens('1 hour');
  const read = await Promise.all(
    Array.from({ length: 5 }, () => phone.session.api.read('lots', lot.id)),
  );
  expect(read).toEqual(Array(5).fill(lot));
  expect(phone.server.calls.filter(isRefresh)).toHaveLength(1);
});

test('a refresh whose reply is lost still leaves the user signed in an hour later', async () => {
  await ageTokens('1 hour');
  phone.server.next(isRefresh, loseReply);
  await phone.sync();
  expect(phone.statuses.at(-1).failure.code).toBe('unavailable');
  await ageTokens('1 hour');
  await phone.wait(3_600_000);
  expect(phone.session).toBeDefined();
  expect(phone.statuses.at(-1).failure).toBeNull();
});

test('a save while a pull is being written commits too, and no pull undoes an unsent edit', async () => {
  await grower.must('PATCH', `/lots/${lot.id}`, { estWeightKg: 640 });
  let saving;
  phone.diesAt = (_name, [sql]) => {
    if (String(sql).includes('INTO lots'))
      saving ??= changeLot(phone.session, lot, { notes: 'Unsent' });
  };
  for (let count = 0; count < 2; count += 1)
    phone.server.next(isWrite, serverSays(500, 'server_fault'));
  await phone.sync();
  await saving;
  expect(await phone.find('lots', lot.id)).toMatchObject({ estWeightKg: 640, notes: 'Unsent' });

  await grower.must('PATCH', `/lots/${lot.id}`, { estWeightKg: 700 });
  await phone.sync();
  expect(await phone.find('lots', lot.id)).toMatchObject({
    estWeightKg: 700,
    notes: 'Unsent',
    syncState: 'local',
  });
});

test('Sync now works while NetInfo says offline', async () => {
  await phone.setOnline(false);
  await takePhoto(phone, lot);
  await phone.rest();
  phone.server.isOffline = false;
  await phone.sync();
  expect(await photosOnServer()).toEqual(['done']);
});

test.for([200, 404])(
  'a Wi-Fi login page that answers %i marks nothing as sent or failed',
  async (status) => {
    phone.server.next(isUpload, strangerSays(status));
    await takePhoto(phone, lot);
    await phone.rest();
    phone.server.planned = Array(20).fill({ matches: () => true, fault: strangerSays(status) });
    await saveLot(phone, orchard);
    await phone.sync();
    expect(await phone.states()).toEqual(['waiting', 'waiting']);
  },
);

test('a slow transaction that commits after a later one was pulled comes with the next pull', async () => {
  const slow = await server.db.pool.connect();
  await slow.query('BEGIN');
  await slow.query(`UPDATE lots SET notes = 'Slow' WHERE id = $1`, [lot.id]);
  await addOrchard(grower);
  await phone.sync();
  expect(await phone.all('orchards')).toHaveLength(2);
  await slow.query('COMMIT');
  slow.release();
  await phone.sync();
  expect((await phone.find('lots', lot.id)).notes).toBe('Slow');
});

test('a photo still uploads after the cache is emptied and the app’s folder is moved', async () => {
  await phone.setOnline(false);
  await takePhoto(phone, lot);
  expect(JSON.stringify(await phone.session.db.all('SELECT * FROM uploads, outbox'))).not.toContain(
    'file:',
  );
  phone.device.files.emptyCache();
  phone.device.files.root = 'file:///app-2';
  await phone.restart();
  await phone.setOnline(true);
  expect(await photosOnServer()).toEqual(['done']);
});
