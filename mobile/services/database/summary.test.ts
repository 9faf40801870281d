import { expect, test } from 'vitest';
import { memorySqlite } from '../../test/support/sqlite';
import { openDatabase } from './database';
import { summarise } from './summary';

async function databaseWith(table, docs) {
  const db = await openDatabase(await memorySqlite().open('summary'), () => undefined);
  await db.write((tx) =>
    tx.run(`INSERT INTO ${table} (id, doc) SELECT key, value FROM json_each(?)`, [
      JSON.stringify(docs),
    ]),
  );
  return db;
}

test('a month runs from its first day to its last, and a week from Monday to Sunday', async () => {
  const days = ['07-12', '07-13', '08-30', '08-31', '09-01', '09-06', '09-30', '10-01'];
  const db = await databaseWith(
    'lots',
    days.map((day, index) => ({ harvestDate: `2026-${day}`, estWeightKg: 2 ** index })),
  );
  for (const today of ['2026-09-01', '2026-09-06']) {
    const { counts, weeks } = await summarise(db, 'operator', today);
    expect(counts.lotsThisMonth).toBe(3);
    expect(weeks[0].from).toBe('2026-07-13');
    expect(weeks.map(({ kg }) => kg)).toEqual([2, 0, 0, 0, 0, 0, 4, 8 + 16 + 32]);
  }
  const onMonday = await summarise(db, 'operator', '2026-08-31');
  expect(onMonday.weeks.at(-1).from).toBe('2026-08-31');
});

test('a shipment with two of a grower’s lots counts once', async () => {
  const db = await databaseWith('deliveries', [
    { shipmentId: 'a', qcStatus: 'passed' },
    { shipmentId: 'a', qcStatus: 'passed' },
    { shipmentId: 'b', qcStatus: 'failed' },
  ]);
  const { shipments } = await summarise(db, 'operator', '2026-09-15');
  expect(shipments).toEqual({ passed: 1, failed: 1 });
});
