import { randomUUID } from 'node:crypto';
import { feedPageReply } from '@runut/server/sync/reply';
import {
  houseInput,
  lotInput,
  orchardInput,
  PLACE,
  sampleJpeg,
  shipmentInput,
} from '@runut/server/test/samples';
import { startTestServer } from '@runut/server/test/server';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createHttpApi } from '../services/api/http-api';
import { createFakeServer } from './fake/server';

async function startReal() {
  const server = await startTestServer();
  return {
    ...server,
    connect: (keeper) => createHttpApi(server.url, keeper),
    changeAccount: ({ id }, { regionCode }) =>
      server.db.pool.query('UPDATE users SET region_code = $2 WHERE id = $1', [id, regionCode]),
  };
}

const refused = (call, status, code) =>
  expect(call).rejects.toMatchObject({ status, failure: { code } });

function apiFor(server, account) {
  const expire = vi.fn();
  const api = server.connect({ current: () => account, replace: async () => undefined, expire });
  const act = (kind, action, { id }, body = {}, idempotencyKey = randomUUID()) =>
    api.push({ kind, action, recordId: id, body, idempotencyKey });
  const create = (kind, body, id = randomUUID()) => act(kind, 'create', { id }, { ...body, id });
  return { ...api, ...account, expire, act, create };
}

const STAMP = {
  ...PLACE,
  takenAt: '2026-09-15T06:30:12+08:00',
  mocked: false,
  stampedCode: 'DUR-P',
};
const upload = (grower, { id, lotId }, bytes) =>
  grower.uploadPhoto({
    id,
    lotId,
    stamp: STAMP,
    part: new File([bytes], 'photo.jpg', { type: 'image/jpeg' }),
  });

describe.for([
  ['the real server', startReal],
  ['the fake', createFakeServer],
])('%s', ([, start]) => {
  let server;
  beforeAll(async () => void (server = await start()));
  afterAll(() => server.close?.());

  const as = async (role, region = 'ST') => apiFor(server, await server.as(role, region));

  async function season(region) {
    const [grower, packer, officer] = [
      await as('operator', region),
      await as('packhouse_admin', region),
      await as('officer', region),
    ];
    const orchard = await grower.create('orchards', orchardInput());
    const lot = await grower.create('lots', lotInput(orchard.id));
    const house = await packer.create('packingHouses', houseInput());
    const shipment = await packer.create('shipments', shipmentInput(house.id, [lot.id]));
    return { grower, packer, officer, orchard, lot, house, shipment };
  }

  test('signs in, changes a password and signs out', async () => {
    const { user, password } = await server.as('operator');
    const signIn = (typed) => server.connect().signIn({ email: user.email, password: typed });
    await refused(signIn('not the password'), 401, 'wrong_credentials');
    const first = apiFor(server, await signIn(password));
    expect(first.user).toEqual(user);

    const second = apiFor(
      server,
      await first.changePassword({ currentPassword: password, newPassword: 'a new password' }),
    );
    await refused(first.pull(), 401, 'signed_out');
    expect(first.expire).toHaveBeenCalledOnce();
    const request = await second.requestDeletion();
    expect([await second.requestDeletion(), await second.listDeletionRequests()]).toEqual([
      request,
      [request],
    ]);
    await second.signOut(second.refreshToken);
    await refused(second.pull(), 401, 'signed_out');
  });

  test('acts once on a repeat, and refuses a stale version', async () => {
    const { grower, orchard, lot } = await season('ST');
    expect(await grower.create('lots', lotInput(orchard.id), lot.id)).toEqual(lot);
    const edit = (key) => grower.act('lots', 'edit', lot, { notes: 'Once', version: 1 }, key);
    for (let count = 0; count < 2; count += 1)
      expect(await edit('one key')).toMatchObject({ notes: 'Once', version: 2 });
    await refused(edit('another key'), 409, 'stale_version');
  });

  test('numbers lots, never reuses a number, and takes a proposed one only if it is later', async () => {
    const { grower, orchard } = await season('ST');
    const next = (more) => grower.create('lots', lotInput(orchard.id, more));
    await grower.act('lots', 'delete', await next());
    const lots = [await next(), await next({ sequence: 2 }), await next({ sequence: 9 })];
    expect(lots.map(({ lotCode }) => lotCode.slice(-3))).toEqual(['003', '004', '009']);
  });

  test('refuses bad input, the wrong role, others’ records and broken rules', async () => {
    const { grower, packer, orchard, lot, house } = await season('ST');
    const neighbour = await as('operator');
    await refused(grower.create('orchards', orchardInput({ areaHa: 0 })), 400, 'invalid_input');
    await refused(packer.create('orchards', orchardInput()), 403, 'wrong_role');
    await refused(neighbour.read('orchards', orchard.id), 404, 'not_found');
    await refused(neighbour.create('lots', lotInput(orchard.id)), 404, 'not_found');
    await refused(
      neighbour.create('orchards', orchardInput({ gaccRegNo: orchard.gaccRegNo })),
      409,
      'duplicate_gacc',
    );
    await refused(grower.act('orchards', 'delete', orchard), 422, 'orchard_has_lots');
    await refused(grower.act('lots', 'delete', lot), 422, 'lot_in_shipment');
    await refused(packer.act('packingHouses', 'delete', house), 422, 'house_has_shipments');
    await refused(
      packer.create('shipments', shipmentInput(house.id, [randomUUID()])),
      422,
      'lot_unavailable',
    );
  });

  test('takes a shipment from its announced photo to its labels', async () => {
    const { grower, packer, officer, lot, shipment } = await season('ST');
    const [photo, withdrawn] = [
      await grower.create('photos', { lotId: lot.id }),
      await grower.create('photos', { lotId: lot.id }),
    ];
    const decide = (decision) => officer.act('shipments', 'decide', shipment, decision);
    const labels = () => packer.issueLabels({ shipmentId: shipment.id, boxesPerLabel: 15 });
    const bytes = await sampleJpeg();
    await refused(packer.act('shipments', 'submit', shipment), 422, 'photos_missing');
    await officer.act('photos', 'delete', withdrawn);
    await refused(upload(grower, withdrawn, bytes), 422, 'photo_withdrawn');
    await refused(upload(grower, photo, bytes.subarray(0, 100)), 400, 'not_a_jpeg');
    expect(await upload(grower, photo, bytes)).toMatchObject({
      ...STAMP,
      uploadState: 'done',
      sizeBytes: bytes.length,
    });
    expect(await officer.downloadPhoto(photo.id, 'full')).toEqual(new Uint8Array(bytes));

    await refused(decide({ qcStatus: 'passed' }), 422, 'qc_transition');
    await packer.act('shipments', 'submit', shipment);
    await refused(
      packer.act('shipments', 'edit', shipment, { destPort: 'Nansha' }),
      422,
      'shipment_locked',
    );
    await refused(grower.act('photos', 'delete', photo), 422, 'photo_is_evidence');
    await refused(decide({ qcStatus: 'failed' }), 422, 'reason_required');
    await refused(labels(), 422, 'not_passed');
    expect(await decide({ qcStatus: 'passed' })).toMatchObject({ qcStatus: 'passed', version: 3 });
    expect(await labels()).toMatchObject({ firstNumber: 1, labelCount: 3 });
    expect((await grower.read('lots', lot.id)).claimedKg).toBe(320);
  });

  test('gives each role what it may see, then only changes, and starts again when access changes', async () => {
    const { grower, packer, officer, orchard, shipment } = await season('BA');
    const pages = [await grower.pull(), await packer.pull(), await officer.pull()];
    for (const page of pages) expect(feedPageReply.parse(page)).toEqual(page);
    expect(pages.map(({ changed }) => Object.keys(changed).sort())).toEqual([
      ['deliveries', 'lots', 'orchards'],
      ['lots', 'packingHouses', 'shipments'],
      ['lots', 'orchards', 'packingHouses', 'shipments'],
    ]);
    expect(pages[2].changed.orchards[0].ownerIdNo).toBeNull();
    expect(await grower.pull(undefined, 1)).toMatchObject({ hasMore: true, total: 3 });

    await grower.act('orchards', 'edit', orchard, { name: 'Kebun Baru' });
    await packer.act('shipments', 'delete', shipment);
    const { changed, deleted } = await packer.pull(pages[1].nextCursor);
    expect(changed).toEqual({ lots: [expect.objectContaining({ orchardName: 'Kebun Baru' })] });
    expect(deleted).toEqual({ shipments: [shipment.id] });

    await server.changeAccount(officer.user, { regionCode: 'AC' });
    expect(await officer.pull(pages[2].nextCursor)).toMatchObject({
      reset: 'access',
      user: { regionCode: 'AC' },
    });
  });
});

test('the fake can be offline, or refuse every write', async () => {
  const server = createFakeServer();
  const grower = apiFor(server, server.as('operator'));
  server.mode = 'offline';
  await refused(grower.pull(), 0, 'unavailable');
  Object.assign(server, { mode: 'refusing', refusal: 'on_hold' });
  await refused(grower.create('orchards', orchardInput()), 422, 'on_hold');
  expect((await grower.pull()).changed).toEqual({});
});
