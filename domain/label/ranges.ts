import { toGrams } from '../input/weight';
import type { LabelRun, Load, Shipment, ShipmentLot } from '../shipment/shipment';
import { labelSerial, verifyUrl, type BoxRange, type IssuedRange } from './label';

/** Null (one label a lot) for any split that comes to the same, so that it counts as a reprint. */
export const canonicalSplit = (loads: readonly Load[], boxesPerLabel?: number | null) =>
  boxesPerLabel && loads.some(({ boxes }) => boxes > boxesPerLabel) ? boxesPerLabel : null;

/** The run that already holds the serials of a split. */
export function issuedRun(
  { lots, labelRuns }: Pick<Shipment, 'lots' | 'labelRuns'>,
  boxesPerLabel?: number | null,
): LabelRun | undefined {
  const split = canonicalSplit(lots, boxesPerLabel);
  return labelRuns.find((run) => run.boxesPerLabel === split);
}

export const labelCount = (loads: readonly Load[], boxesPerLabel: number | null): number =>
  loads.reduce((count, { boxes }) => count + Math.ceil(boxes / (boxesPerLabel ?? boxes)), 0);

/** Which label of a split is on a box, counting both from 1. */
export function labelOfBox(
  loads: readonly Load[],
  boxesPerLabel: number | null,
  box: number,
): number {
  let labels = 0;
  for (const load of loads) {
    if (box > 0)
      labels += labelCount([{ ...load, boxes: Math.min(box, load.boxes) }], boxesPerLabel);
    box -= load.boxes;
  }
  return labels;
}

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

type Numbering = Pick<LabelRun, 'boxesPerLabel' | 'firstNumber' | 'verifyBaseUrl'>;

/** The serial of the label that comes after `labelsBefore` others in its run. */
export function serialOf(
  { shortId }: Pick<Shipment, 'shortId'>,
  run: Numbering,
  { lotCode }: Pick<ShipmentLot, 'lotCode'>,
  labelsBefore: number,
) {
  const number = run.firstNumber + labelsBefore;
  const serial = labelSerial(lotCode, shortId, number);
  return { number, serial, verifyUrl: verifyUrl(run.verifyBaseUrl, serial) };
}

/**
 * The labels of a run. The server stores these, and a phone works the same ones out again to print
 * offline, so the ranges and serials of an existing run must never change.
 */
export const labelsOfRun = (
  shipment: Pick<Shipment, 'shortId' | 'lots'>,
  run: Numbering,
): IssuedRange[] =>
  Array.from(boxRanges(shipment.lots, run.boxesPerLabel), ([range, lot], labelsBefore) => ({
    ...range,
    ...serialOf(shipment, run, lot, labelsBefore),
  }));
