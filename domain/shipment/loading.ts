import { z } from 'zod';
import { readCount, readDecimal, typed, type Reading } from '../input/numbers';
import { sumKg, toGrams, weightKg } from '../input/weight';
import { unclaimedKg, type Lot } from '../lot/lot';
import { boxCount, shipmentFields, type Load } from './shipment';

/** One lot's row in the shipment form. */
export type TypedLoad = Record<keyof Load, string>;

type Balance = Pick<Lot, 'estWeightKg' | 'claimedKg'>;

const typedBoxes = typed(readCount, boxCount);
const typedKg = typed(readDecimal, weightKg);

export const typedShipment = shipmentFields.extend({
  lots: z
    .array(z.object({ lotId: z.string(), boxes: typedBoxes, netWeightKg: typedKg }))
    .pipe(shipmentFields.shape.lots),
});

export type TypedShipment = z.input<typeof typedShipment>;

const amountOf = (reading: Reading) => (typeof reading === 'number' ? Math.max(reading, 0) : 0);

/** A row for the running totals, in which whatever cannot be read yet counts as nothing. */
export const loadSoFar = ({ lotId, boxes, netWeightKg }: TypedLoad): Load => ({
  lotId,
  boxes: amountOf(readCount(boxes)),
  netWeightKg: amountOf(readDecimal(netWeightKg)),
});

export const availableKg = (lot: Balance): number => Math.max(0, unclaimedKg(lot));

/** How far past its estimate a lot would be with this weight claimed too. */
export const excessKg = (lot: Balance, netWeightKg: number): number =>
  Math.max(0, sumKg([netWeightKg, -unclaimedKg(lot)]));

export const quickFill = z.object({
  kgPerBox: typedKg,
  /** Left empty, each lot gives as many whole boxes as it has weight for. */
  boxes: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(typedBoxes.optional()),
  keepsTyped: z.boolean(),
});

export type QuickFill = z.output<typeof quickFill>;

/** Works out a row's boxes and weight. A box count that is kept gives its own weight. */
export function fillLoad(
  row: TypedLoad,
  lot: Balance,
  { kgPerBox, boxes, keepsTyped }: QuickFill,
  write: (value: number) => string,
): TypedLoad {
  const filled = (text: string, value: number) => {
    if (keepsTyped && text.trim() !== '') return text;
    return value > 0 ? write(value) : '';
  };
  const weighedKg = keepsTyped ? loadSoFar(row).netWeightKg : 0;
  const boxesIn = (kg: number) => toGrams(kg) / toGrams(kgPerBox);
  const count =
    weighedKg > 0
      ? Math.round(boxesIn(weighedKg))
      : (boxes ?? Math.floor(boxesIn(availableKg(lot))));
  const counted = { ...row, boxes: filled(row.boxes, count) };
  const grams = loadSoFar(counted).boxes * toGrams(kgPerBox);
  return { ...counted, netWeightKg: filled(row.netWeightKg, grams / 1000) };
}
