import { expect, test } from 'vitest';
import { scaleWeights } from './scale-weights';

test.each([
  [[0, 93.5, 999], 'kg', [0, 94, 999]],
  [[20, 1250, 48_600], 'tonnes', [0.1, 1.3, 49]],
  [[640_000, 12_400_000], 'kilotonnes', [0.6, 12]],
])('%j kg are shown in %s', (weights, unit, values) => {
  const scaled = scaleWeights(weights.map((kg) => ({ kg })));
  expect([scaled.unit, scaled.bars.map(({ value }) => value)]).toEqual([unit, values]);
});
