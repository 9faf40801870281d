import sql from 'sql-template-tag';
import { afterAll, describe, expect, test } from 'vitest';
import { addOrchard, addShipment } from '../records';
import { startTestServer } from '../server';
import { addSeason } from './season';
import { placeHold } from './steps';

const server = await startTestServer();
afterAll(server.close);
const season = await addSeason(server);
const { grower, packer, officer, orchard, shared, first, second, third, label } = season;
const outsider = await server.as('officer', 'BA');

const trace = (kind, { id }) => officer.must('GET', `/trace?kind=${kind}&id=${id}`);
const search = (text, who = officer) =>
  who.must('GET', `/trace/search?q=${encodeURIComponent(text)}`);
const idsOf = ({ items }) => items.map(({ id }) => id).sort();
const ids = (...items) => idsOf({ items });

describe('typed text', () => {
  const sameDay = [shared, season.sibling, season.unshipped];

  test.each([
    ['a scanned address', label.verifyUrl, [label]],
    ['a serial with spaces', ` ${label.serial.toLowerCase().replaceAll('-', ' ')} `, [label]],
    ['a lot code with long dashes', shared.lotCode.replaceAll('-', '–'), [shared]],
    [
      'a lot code with O and l',
      shared.lotCode.replace(/001$/, 'OOl').replaceAll('-', ''),
      [shared],
    ],
    ['a lot code without its zeros', shared.lotCode.replace(/001$/, '1'), [shared]],
    ['a provisional lot code', `${shared.lotCode}-P`, sameDay],
    ['a container as painted', 'msku 907032 3', [second]],
    ['a container used twice', 'CSQU-305438-3', [first, third]],
    ['a seal', first.sealNo.toLowerCase(), [first]],
    ['a GACC number in full width', 'ｉｄ　ｓｔ　ｏｒ　０２０７', [orchard]],
    ['part of a name', 'tepi  SUNGAI', [orchard]],
    ['a wildcard', '%', []],
  ])('%s finds its records, in the region alone', async (_, text, records) => {
    expect(idsOf(await search(text))).toEqual(ids(...records));
    expect((await search(text, outsider)).items).toEqual([]);
  });

  test('the GACC number on a box finds the orchard that has since changed it', async () => {
    const [{ orchardId, gaccRegNo }] = (await addShipment(season, 'passed')).lots;
    await grower.must('PATCH', `/orchards/${orchardId}`, { gaccRegNo: 'ID-ST-OR-9999' });
    expect(idsOf(await search(gaccRegNo))).toEqual([orchardId]);
  });

  test('a long list of matches is cut, and says so', async () => {
    await Promise.all(
      Array.from({ length: 21 }, () => addOrchard(grower, { name: 'Kebun Ramai' })),
    );
    const { items, hasMore } = await search('ramai');
    expect([items.length, hasMore]).toEqual([20, true]);
  });
});

describe('a trace', () => {
  test('from a box reaches its orchard, and its lot in another container', async () => {
    expect(await trace('label', label)).toMatchObject({
      start: { name: label.serial },
      label: { shipmentId: first.id, boxFrom: 36, boxTo: 40 },
      orchards: { total: 1, items: [{ id: orchard.id }] },
      lots: { total: 1, items: [{ id: shared.id, claimedKg: 240.5 }] },
      shipments: {
        items: [
          { id: first.id, boxes: 10, boxRanges: [{ boxFrom: 31, boxTo: 40 }] },
          { id: second.id, boxes: 20, boxRanges: [{ boxFrom: 6, boxTo: 25 }] },
        ],
      },
      boxes: 30,
    });
  });

  test('from an orchard reaches every lot, container and port', async () => {
    const { lots, shipments, destinations } = await trace('orchard', orchard);
    expect(idsOf(lots)).toEqual(ids(shared, season.sibling, season.unshipped));
    expect(idsOf(shipments)).toEqual(ids(first, second, third));
    expect(shipments.items.find(({ id }) => id === second.id).boxRanges).toEqual([
      { boxFrom: 6, boxTo: 32 },
    ]);
    expect(destinations.items).toMatchObject([
      { destPort: 'Nansha', shipments: 1, boxes: 27, passedBoxes: 0 },
      { destPort: expect.stringMatching(/qinzhou/i), shipments: 2, boxes: 13, passedBoxes: 10 },
    ]);
  });

  test('from a container reaches its orchards, and the containers that share its lots', async () => {
    const { orchards, lots, shipments } = await trace('shipment', first);
    expect(idsOf(orchards)).toEqual(ids(orchard, { id: season.other.orchardId }));
    expect(idsOf(lots)).toEqual(ids(shared, season.other));
    expect(shipments.items.map(({ id }) => id)).toEqual([first.id, second.id]);
  });

  test('marks what a hold covers', async () => {
    const hold = await placeHold(officer, 'lot', season.sibling.id);
    const { orchards, lots, shipments } = await trace('orchard', orchard);
    await officer.must('POST', `/holds/${hold.id}/lift`);
    const held = [orchards, lots, shipments].flatMap(({ items }) =>
      items.filter(({ onHold }) => onHold),
    );
    expect(ids(...held)).toEqual(ids(season.sibling, second, third));
  });

  test('cuts a long stage and gives its total, where a recall list is refused whole', async () => {
    const large = await addOrchard(grower);
    expect(await trace('orchard', large)).toMatchObject({
      orchards: { total: 1 },
      lots: { total: 0 },
    });
    await server.db.run(sql`
      INSERT INTO lots (id, orchard_id, created_by, region_code, lot_code, harvest_date,
                        est_weight_kg, notes)
      SELECT gen_random_uuid(), ${large.id}, ${grower.user.id}, 'ST', 'L' || n, '2026-01-01', 1, ''
      FROM generate_series(1, 10001) n`);
    const { lots } = await trace('orchard', large);
    expect([lots.items.length, lots.total]).toEqual([500, 10_001]);
    const refusal = await officer.get(`/recall-list?kind=orchard&id=${large.id}`);
    expect([refusal.status, refusal.body.code]).toEqual([413, 'recall_too_long']);
  });

  test.each(Object.entries({ orchard, lot: shared, shipment: first, label }))(
    'from one %s is for the officers of its region',
    async (kind, { id }) => {
      const path = `/trace?kind=${kind}&id=${id}`;
      const replies = await Promise.all([outsider, packer, grower].map((who) => who.get(path)));
      expect(replies.map(({ status }) => status)).toEqual([404, 403, 403]);
    },
  );
});
