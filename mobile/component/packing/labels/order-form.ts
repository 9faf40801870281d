import { readCount, typed } from '@runut/domain/input/numbers';
import { labelOfBox } from '@runut/domain/label/ranges';
import { refuse } from '@runut/domain/problem/validate';
import { boxCount, type Shipment } from '@runut/domain/shipment/shipment';
import { z } from 'zod';
import type { LabelOrder } from '../../../services/labels/parts';

export const SPLITS = ['lot', 'several', 'box'] as const;
export const SCOPES = ['all', 'range'] as const;

export interface Choices {
  split: (typeof SPLITS)[number];
  boxesPerLabel: string;
  scope: (typeof SCOPES)[number];
  boxFrom: string;
  boxTo: string;
}

/** Starts on the split that was issued last, so that a reprint does not issue new serials by mistake. */
export function firstChoices({ labelRuns, totalBoxes }: Shipment): Choices {
  const boxes = labelRuns[labelRuns.length - 1]?.boxesPerLabel ?? 0;
  return {
    split: boxes > 1 ? 'several' : boxes === 1 ? 'box' : 'lot',
    boxesPerLabel: String(boxes > 1 ? boxes : 10),
    scope: 'all',
    boxFrom: '1',
    boxTo: String(totalBoxes),
  };
}

/** A range is given in boxes, since their numbers are what the last good label shows after a jam. */
export function orderSchema(shipment: Shipment): z.ZodType<LabelOrder> {
  const { lots, totalBoxes } = shipment;
  const box = typed(readCount, z.int().min(1).max(totalBoxes));
  const withoutHiddenFields = ({ split, boxesPerLabel, scope, boxFrom, boxTo }: Choices) => ({
    boxesPerLabel: { lot: null, several: boxesPerLabel, box: '1' }[split],
    ...(scope === 'range' && { boxFrom, boxTo }),
  });
  const fields = z.object({
    boxesPerLabel: typed(readCount, boxCount).nullable(),
    boxFrom: box.default(1),
    boxTo: box.default(totalBoxes),
  });
  return z
    .preprocess(withoutHiddenFields, fields)
    .transform(({ boxesPerLabel, boxFrom, boxTo }, context) => {
      if (boxTo < boxFrom)
        refuse(context, { code: 'too_small', params: { min: boxFrom } }, ['boxTo']);
      const placeOf = (number: number) => labelOfBox(lots, boxesPerLabel, number);
      return { shipment, boxesPerLabel, from: placeOf(boxFrom), to: placeOf(boxTo) };
    });
}
