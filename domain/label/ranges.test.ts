import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumKg } from '../input/weight';
import { labelContents } from './contents';
import { canonicalSplit, labelCount, labelOfBox, labelsOfRun } from './ranges';
import { issued, sampleLot, sampleShipment } from './test/samples';

const loads = fc.array(
  fc.record({ boxes: fc.integer({ min: 1, max: 120 }), extraGrams: fc.nat(9_000_000) }),
  { minLength: 1, maxLength: 5 },
);

const issuedShipments = fc
  .tuple(loads, fc.option(fc.integer({ min: 1, max: 150 })), fc.integer({ min: 1, max: 12_000 }))
  .map(([list, boxesPerLabel, firstNumber]) => {
    const lots = list.map(({ boxes, extraGrams }, index) =>
      sampleLot({ lotId: `${index}`, boxes, netWeightKg: (boxes + extraGrams) / 1000 }),
    );
    return issued(sampleShipment({ lots }), canonicalSplit(lots, boxesPerLabel), { firstNumber });
  });

test('the labels of a run cover every box once, and their weights add up lot by lot', () => {
  fc.assert(
    fc.property(issuedShipments, (shipment) => {
      const [run] = shipment.labelRuns;
      const labels = labelsOfRun(shipment, run);
      const labelled = labels.flatMap(({ lotId, boxFrom, boxTo }) =>
        Array.from({ length: boxTo - boxFrom + 1 }, (_, index) => `${boxFrom + index} ${lotId}`),
      );
      const packed = shipment.lots.flatMap(({ lotId, boxes }) => Array(boxes).fill(lotId));
      expect(labelled).toEqual(packed.map((lotId, index) => `${index + 1} ${lotId}`));
      const placesOf = (end) =>
        labels.map((label) => labelOfBox(shipment.lots, run.boxesPerLabel, label[end]));
      const places = labels.map((_, index) => index + 1);
      expect([placesOf('boxFrom'), placesOf('boxTo')]).toEqual([places, places]);
      for (const lot of shipment.lots) {
        const weights = labels.filter(({ lotId }) => lotId === lot.lotId).map((l) => l.netWeightKg);
        expect(sumKg(weights)).toBe(lot.netWeightKg);
        expect(Math.min(...weights)).toBeGreaterThan(0);
      }
      expect(new Set(labels.map(({ serial }) => serial)).size).toBe(
        labelCount(shipment.lots, run.boxesPerLabel),
      );
    }),
  );
});

test('a phone works out the same labels that the server stored, for any range', () => {
  const place = fc.integer({ min: 1, max: 30 });
  fc.assert(
    fc.property(issuedShipments, place, place, (shipment, from, count) => {
      const [run] = shipment.labelRuns;
      const to = from + count - 1;
      expect(labelContents(shipment, run.boxesPerLabel, { from, to })).toMatchObject(
        labelsOfRun(shipment, run).slice(from - 1, to),
      );
    }),
  );
});

test('a serial grows a digit after 9999, and a split that was not issued has none', () => {
  const shipment = issued(sampleShipment(), 20, { firstNumber: 9999 });
  const serials = (split) =>
    labelContents(shipment, split, { from: 1, to: 2 }).map((l) => l.serial);
  expect(serials(20)).toEqual([
    'MAN-ST-20260915-A7K2-004-7Q3M9XKD-9999',
    'MAN-ST-20260915-A7K2-004-7Q3M9XKD-10000',
  ]);
  expect(serials(10)).toEqual([undefined, undefined]);
});
