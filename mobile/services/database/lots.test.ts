import { expect, test } from 'vitest';
import { memorySqlite } from '../../test/support/sqlite';
import { openDatabase } from './database';
import { listLots } from './lots';
import { likelyOrchard } from './orchards';
import { PAGE_SIZE } from './records';

async function holding(tables) {
  const db = await openDatabase(await memorySqlite().open('phone'), () => undefined);
  for (const [table, records] of Object.entries(tables)) {
    const sql = `INSERT INTO ${table} (id, doc) SELECT value ->> 'id', value FROM json_each(?)`;
    await db.write((tx) => tx.run(sql, [JSON.stringify(records)]));
  }
  return db;
}

const lot = (id, harvestDate, orchardName = 'Kebun Atas') => ({
  id,
  harvestDate,
  orchardName,
  orchardId: orchardName,
  lotCode: `DUR-ST-${id}`,
  gaccRegNo: 'ID-OR-1',
  createdAt: '2026-10-01T00:00:00Z',
});

const idsOf = async (page) => (await page).map(({ id }) => id);

test.each([
  [{}, 'dcba'],
  [{ from: '2026-09-01', to: '2026-09-31' }, 'cb'],
  [{ orchardId: 'Kebun Atas', from: '2026-09-30', to: '2026-09-30' }, 'c'],
  [{ search: 'dur–st–b' }, 'b'],
  [{ search: 'kebun  organik' }, 'd'],
  [{ search: '%' }, 'd'],
  [{ search: '_' }, ''],
])('the filter %o lists “%s”', async (filter, ids) => {
  const db = await holding({
    lots: [
      lot('b', '2026-09-01'),
      lot('d', '2026-10-01', 'Kebun 100% Organik'),
      lot('a', '2026-08-31'),
      lot('c', '2026-09-30'),
    ],
  });
  expect(await idsOf(listLots(db, filter, 0))).toEqual([...ids]);
});

test('lots made in the same instant each appear on exactly one page', async () => {
  const lots = Array.from({ length: PAGE_SIZE * 2.5 }, (_, n) => lot(String(n), '2026-09-15'));
  const db = await holding({ lots });
  const pages = await Promise.all([0, 1, 2].map((page) => idsOf(listLots(db, {}, page))));
  expect(pages.flat().sort()).toEqual(lots.map(({ id }) => id).sort());
});

test('a lot counts its photos, and those still awaited', async () => {
  const photos = ['done', 'done', 'queued'].map((uploadState, id) => ({
    id,
    lotId: 'a',
    uploadState,
  }));
  const db = await holding({ lots: [lot('a', '2026-09-15'), lot('b', '2026-09-14')], photos });
  expect(await listLots(db, {}, 0)).toMatchObject([
    { photoCount: 3, awaitedPhotos: 1 },
    { photoCount: 0, awaitedPhotos: 0 },
  ]);
});

test('a new lot is offered the orchard named, else the one harvested last', async () => {
  const db = await holding({
    orchards: ['Atas', 'Bawah', 'Tengah'].map((name) => ({ id: name, name })),
    lots: [lot('a', '2026-09-14', 'Atas'), lot('b', '2026-09-15', 'Bawah')],
  });
  expect(await likelyOrchard(db, 'Tengah')).toMatchObject({ name: 'Tengah' });
  expect(await likelyOrchard(db, null)).toMatchObject({ name: 'Bawah' });
  expect(await likelyOrchard(await holding({}), null)).toBeNull();
});
