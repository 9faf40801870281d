import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { writeDecimal } from '../input/numbers';
import { check, validate } from '../problem/validate';
import { excessKg, fillLoad, loadSoFar, quickFill, typedShipment } from './loading';

const lotId = '0f8fad5b-d9cb-469f-a165-70867728950e';
const row = (boxes = '', netWeightKg = '') => ({ lotId, boxes, netWeightKg });
const LOT = { estWeightKg: 500, claimedKg: 117 };

const filled = (typed, how = {}, lot = LOT) =>
  fillLoad(
    typed,
    lot,
    validate(quickFill, { kgPerBox: '8', boxes: '', keepsTyped: true, ...how }),
    writeDecimal,
  );

describe('quick fill', () => {
  test.each([
    ['takes the whole boxes that are left', row(), {}, row('47', '376')],
    [
      'gives each lot the same boxes',
      row(),
      { boxes: '1.000', kgPerBox: '0,1' },
      row('1000', '100'),
    ],
    [
      'weighs the boxes that were typed',
      row('3'),
      { boxes: '40', kgPerBox: '8,1' },
      row('3', '24.3'),
    ],
    ['counts the weight that was typed', row('', '79,5'), { boxes: '40' }, row('10', '79,5')],
    ['keeps what was typed', row('3', '25'), { boxes: '40' }, row('3', '25')],
    ['keeps a mistake, and builds nothing on it', row('3x'), {}, row('3x')],
    ['replaces when told to', row('3', '25'), { boxes: '40', keepsTyped: false }, row('40', '320')],
  ])('%s', (_, typed, how, expected) => {
    expect(filled(typed, how)).toEqual(expected);
  });

  test('leaves a lot with less than a box for the packer to decide', () => {
    expect(filled(row(), {}, { estWeightKg: 100, claimedKg: 93 })).toEqual(row());
    expect(filled(row(), {}, { estWeightKg: 100, claimedKg: 150 })).toEqual(row());
  });

  test('writes rows that save, and never passes an estimate', () => {
    const grams = (min, max) => fc.integer({ min, max }).map((count) => count / 1000);
    const property = fc.property(
      grams(500, 30_000),
      grams(30_000, 9_000_000),
      (box, estWeightKg) => {
        const lot = { estWeightKg, claimedKg: 0 };
        const typed = filled(row(), { kgPerBox: writeDecimal(box) }, lot);
        const [{ netWeightKg }] = validate(typedShipment.shape.lots, [typed]);
        expect(excessKg(lot, netWeightKg)).toBe(0);
        expect(excessKg(lot, netWeightKg + box)).toBeGreaterThan(0);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

test('the excess counts what other shipments claim', () => {
  expect([383, 383.001, 400].map((kg) => excessKg(LOT, kg))).toEqual([0, 0.001, 17]);
});

test('running totals leave out what cannot be read yet', () => {
  expect(loadSoFar(row('1.250', '1.250'))).toEqual({ lotId, boxes: 1250, netWeightKg: 0 });
  expect(loadSoFar(row('-4', '93,5'))).toEqual({ lotId, boxes: 0, netWeightKg: 93.5 });
});

test('typed rows meet the rules of a shipment’s lots', () => {
  const causes = (rows) => check(typedShipment.shape.lots, rows).fields;
  expect(causes([row('2,5', '0')])).toMatchObject({
    '0.boxes': { code: 'not_whole' },
    '0.netWeightKg': { code: 'not_above' },
  });
  expect(causes([row('1', '8'), row('20000', '8000')])).toMatchObject({
    '1.lotId': { code: 'repeated_lot' },
    body: { code: 'too_many_boxes' },
  });
});
