import { readCount } from '../input/numbers';
import { tidyCode } from '../input/text';
import type { BoxRange } from '../label/label';
import { boxRanges } from '../label/ranges';
import type { ShipmentLot } from './shipment';

/** A lot with the numbers of its boxes in the container. */
export type BoxedLot = ShipmentLot & BoxRange;

export const boxedLots = (lots: readonly ShipmentLot[]): BoxedLot[] =>
  Array.from(boxRanges(lots, null), ([range, lot]) => ({ ...lot, ...range }));

/** The lot that holds the box with this number, or else those with all of the typed words. */
export function searchLots(lots: readonly BoxedLot[], search: string): BoxedLot[] {
  const text = tidyCode(search);
  // "004" is the end of a lot code, not a box.
  const box = text.startsWith('0') ? undefined : readCount(text);
  const holder = lots.find(
    ({ boxFrom, boxTo }) => typeof box === 'number' && boxFrom <= box && box <= boxTo,
  );
  if (holder) return [holder];
  return lots.filter(({ lotCode, orchardName, gaccRegNo }) => {
    const names = tidyCode(`${lotCode} ${orchardName} ${gaccRegNo}`);
    return text.split(' ').every((word) => names.includes(word));
  });
}
