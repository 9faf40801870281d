import { expect, test } from 'vitest';
import { createScanGate } from './scan-gate';

test('one code passes for each visit, and the last one only after a pause', () => {
  let now = 0;
  const gate = createScanGate(() => now);
  const passing = (...codes) => codes.filter((code) => gate.admits(code));

  gate.open();
  expect(passing('A', 'A', 'B')).toEqual(['A']);
  gate.open();
  expect(passing('A', 'B', 'B')).toEqual(['B']);
  gate.open();
  now += 2000;
  expect(passing('B', 'B')).toEqual(['B']);
});
