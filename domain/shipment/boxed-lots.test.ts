import { expect, test } from 'vitest';
import { boxedLots, searchLots } from './boxed-lots';

const lot = (lotId, lotCode, orchardName, boxes) => ({
  lotId,
  lotCode,
  orchardName,
  gaccRegNo: `ID-OR-${lotId}X`,
  boxes,
  netWeightKg: boxes * 8,
});

const LOTS = boxedLots([
  lot('a', 'DUR-ST-20260915-A7K2-001', 'Kebun Lembah Hijau', 40),
  lot('b', 'DUR-ST-20260915-A7K2-004', 'Kebun Lembah Hijau', 1300),
  lot('c', 'DUR-ST-20260916-Q3ZZ-001', 'Tepi Sungai', 1),
]);

test.each([
  ['', 'abc'],
  ['40', 'a'],
  ['41', 'b'],
  ['1.341', 'c'],
  ['1342', ''],
  ['004', 'b'],
  ['20260915', 'ab'],
  ['a7k2–001', 'a'],
  [' hijau  kebun', 'ab'],
  ['id-or-cx', 'c'],
])('"%s" finds the lots "%s"', (search, ids) => {
  expect(
    searchLots(LOTS, search)
      .map(({ lotId }) => lotId)
      .join(''),
  ).toBe(ids);
});
