import { beforeEach, expect, test } from 'vitest';
import { listPhotos } from '../../services/database/photos';
import { removeLot } from '../../services/records/lots';
import { photoUri } from '../../services/records/photo-source';
import { removePhoto } from '../../services/records/photos';
import { discardItem } from '../../services/records/queue';
import { createPhotoCache } from '../../services/sync/photo-cache';
import { atReply, dropRequest, isUpload, serverSays } from '../support/faults';
import { memoryFiles } from '../support/files';
import { itemsAt, usePhonesOnServer } from '../support/phones';
import { saveLot, saveOrchard, takePhoto } from '../support/work';

const DAY_MS = 24 * 3_600_000;

const { server, openPhone } = usePhonesOnServer();
let team, phone, lot;

beforeEach(async () => {
  team = await server.team();
  phone = await openPhone(team.grower);
  lot = await saveLot(phone, await saveOrchard(phone));
  await phone.rest();
});

const photos = () => listPhotos(phone.session.db, lot.id);
const onServer = () => itemsAt(team.grower, `/lots/${lot.id}/photos`);

async function take(fault = undefined) {
  phone.server.next(isUpload, fault);
  await takePhoto(phone, lot);
  await phone.rest();
}

test('every record is sent before any photo’s bytes', async () => {
  await phone.setOnline(false);
  await takePhoto(phone, lot);
  await takePhoto(phone, await saveLot(phone, { id: lot.orchardId }));
  await phone.rest();
  phone.server.calls.length = 0;
  await phone.setOnline(true);
  const sent = phone.server.calls
    .filter((call) => call.startsWith('POST'))
    .map((call) => call.split('/').at(-1));
  expect(sent).toEqual(['expected-photos', 'lots', 'expected-photos', 'photos', 'photos']);
});

test('a record does not wait for a photo that is on its way', async () => {
  const uploading = new Promise((resolve) => phone.server.next(isUpload, atReply(resolve)));
  await takePhoto(phone, lot);
  const finishUpload = await uploading;
  expect((await saveLot(phone, { id: lot.orchardId })).syncState).toBe('synced');
  finishUpload();
});

test('time offline uses up none of a photo’s attempts, and reconnecting retries at once', async () => {
  await take(dropRequest);
  await phone.setOnline(false);
  for (let count = 0; count < 8; count += 1) await phone.wait(DAY_MS);
  expect(await phone.session.db.all('SELECT state, failures FROM uploads')).toEqual([
    { state: 'queued', failures: 1 },
  ]);
  await phone.setOnline(true);
  expect(await onServer()).toMatchObject([{ uploadState: 'done' }]);
});

test('an upload that meets an expired token is sent again whole', async () => {
  await take(serverSays(401, 'signed_out'));
  expect(await onServer()).toMatchObject([{ uploadState: 'done' }]);
});

test('an uploaded photo’s file leaves after 30 days, and the photo is then fetched like any other', async () => {
  await take();
  await phone.wait(29 * DAY_MS);
  expect(await phone.files()).toHaveLength(1);
  await phone.wait(2 * DAY_MS);
  expect(await phone.files()).toEqual([]);
  expect(await photoUri(phone.session, { ...(await photos())[0], size: 'full' })).toContain(
    'cache',
  );
});

test('uploaded photos take at most 200 MB, and one that is not uploaded is never removed', async () => {
  await take(serverSays(400, 'not_a_jpeg'));
  for (let count = 0; count < 3; count += 1) await take();
  await phone.session.db.write((tx) => tx.run('UPDATE uploads SET size_bytes = 90000000'));
  await phone.sync();
  expect(await phone.files()).toHaveLength(3);
  await phone.wait(90 * DAY_MS);
  expect(await phone.files()).toMatchObject([{ name: `${(await phone.queue())[0].id}.jpg` }]);
});

test('deleting a photo, or its lot, removes the file', async () => {
  await take();
  await take();
  await removePhoto(phone.session, (await photos())[0]);
  await phone.rest();
  expect(await phone.files()).toHaveLength(1);
  await take(dropRequest);
  await removeLot(phone.session, lot);
  await phone.rest();
  expect([await phone.files(), await phone.queue()]).toEqual([[], []]);
});

test('discarding a failed upload withdraws it, so that it holds up no shipment', async () => {
  await take(serverSays(400, 'not_a_jpeg'));
  await discardItem(phone.session, (await phone.queue())[0]);
  await phone.rest();
  expect([await onServer(), await phone.files(), await phone.queue()]).toEqual([[], [], []]);
});

test('the grower is told of a photo that an officer withdrew before it arrived', async () => {
  await take(dropRequest);
  await team.officer.must('DELETE', `/photos/${(await photos())[0].id}`);
  await phone.sync();
  expect(await phone.states()).toEqual(['photo_withdrawn']);
});

test('an app that dies between keeping the file and saving its record leaves neither', async () => {
  phone.diesAt = (_name, [sql]) => sql === 'COMMIT';
  await expect(takePhoto(phone, lot)).rejects.toThrow('dead');
  await phone.restart();
  expect([await photos(), await phone.files()]).toEqual([[], []]);
});

test('a disk that is full for a moment does not leave a photo uploading', async () => {
  phone.diesAt = (_name, [sql]) => {
    if (String(sql).includes(`AND state = 'uploading'`))
      throw new Error('database or disk is full');
  };
  await take(dropRequest);
  expect(await phone.states()).toEqual(['uploading']);
  phone.diesAt = undefined;
  await phone.wait(30_000);
  expect(await onServer()).toMatchObject([{ uploadState: 'done' }]);
});

test('the cache holds 50 MB, drops its oldest first, and forgets deleted photos', async () => {
  const folder = memoryFiles().folder('cache', 'photos');
  const names = async () => (await folder.list()).map(({ name }) => name);
  const fetch = (cache, id) => cache.uriOf(id, 'full', async () => new Uint8Array(20_000_000));
  await fetch(createPhotoCache(folder), 'a');
  const cache = createPhotoCache(folder);
  for (const id of ['b', 'b', 'c']) await fetch(cache, id);
  expect(await names()).toEqual(['full-b.jpg', 'full-c.jpg']);
  await cache.forget(['c']);
  expect(await names()).toEqual(['full-b.jpg']);
});
