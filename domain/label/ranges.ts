import { toGrams } from '../input/weight';
import type { LabelRun, Load, Shipment } from '../shipment/shipment';
import { labelSerial, verifyUrl, type BoxRange, type IssuedRange } from './label';

/** Null (one label a lot) for any split that comes to the same, so that it counts as a reprint. */
export const canonicalSplit = (loads: readonly Load[], boxesPerLabel?: number | null) =>
  boxesPerLabel && loads.some(({ boxes }) => boxes > boxesPerLabel) ? boxesPerLabel : null;

export const labelCount = (loads: readonly Load[], boxesPerLabel: number | null): number =>
  loads.reduce((count, { boxes }) => count + Math.ceil(boxes / (boxesPerLabel ?? boxes)), 0);

/** Each label's boxes and weight, with the lot that they belong to. */
export function* boxRanges<Lot extends Load>(
  loads: readonly Lot[],
  boxesPerLabel: number | null,
): Generator<[BoxRange, Lot]> {
  let boxesBefore = 0;
  for (const load of loads) {
    const step = boxesPerLabel ?? load.boxes;
    // Rounding the running total, not each label, keeps a lot's labels adding up to its weight.
    const gramsUpTo = (box: number) => Math.round((toGrams(load.netWeightKg) * box) / load.boxes);
    for (let start = 0; start < load.boxes; start += step) {
      const end = Math.min(start + step, load.boxes);
      const range = {
        lotId: load.lotId,
        boxFrom: boxesBefore + start + 1,
        boxTo: boxesBefore + end,
        netWeightKg: (gramsUpTo(end) - gramsUpTo(start)) / 1000,
      };
      yield [range, load];
    }
    boxesBefore += load.boxes;
  }
}

/**
 * The labels of a run. The server stores these, and a phone works the same ones out again to print
 * offline, so what this yields for an existing run must never change.
 */
export function* labelsOfRun(
  shipment: Pick<Shipment, 'shortId' | 'lots'>,
  run: Pick<LabelRun, 'boxesPerLabel' | 'firstNumber' | 'verifyBaseUrl'>,
): Generator<IssuedRange> {
  let number = run.firstNumber;
  for (const [range, lot] of boxRanges(shipment.lots, run.boxesPerLabel)) {
    const serial = labelSerial(lot.lotCode, shipment.shortId, number);
    yield { ...range, number, serial, verifyUrl: verifyUrl(run.verifyBaseUrl, serial) };
    number += 1;
  }
}
