import type { LabelRun, Shipment, ShipmentLot } from '../shipment/shipment';
import type { LabelContent } from './describe';
import { firstUnprintable } from './font-coverage';
import { boxRanges, issuedRun, serialOf } from './ranges';
import { labelValues } from './values';

/** Labels `from` to `to` of a split, counted from 1. */
export interface LabelSpan {
  from: number;
  to: number;
}

/** What some labels of a split say. They have serials once the split has been issued. */
export function labelContents(
  shipment: Shipment,
  boxesPerLabel: LabelRun['boxesPerLabel'],
  { from, to }: LabelSpan,
): LabelContent[] {
  const run = issuedRun(shipment, boxesPerLabel);
  const contents: LabelContent[] = [];
  let before = 0;
  for (const [range, lot] of boxRanges(shipment.lots, boxesPerLabel)) {
    if (before >= to) break;
    if (before + 1 >= from) {
      const issued = run && serialOf(shipment, run, lot, before);
      contents.push({ ...shipment, ...lot, ...range, ...issued });
    }
    before += 1;
  }
  return contents;
}

/** A character of the shipment that the font lacks. Forms refuse these, but fonts can change. */
export function unprintableIn(shipment: Shipment): string | undefined {
  const valuesOf = (lot: ShipmentLot) =>
    Object.values(labelValues({ ...shipment, ...lot, boxFrom: 1, boxTo: 1 }));
  return firstUnprintable([...new Set(shipment.lots.flatMap(valuesOf))].join(''));
}
