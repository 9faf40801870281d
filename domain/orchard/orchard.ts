import { z } from 'zod';
import { quantity } from '../input/numbers';
import { code, labelText, line } from '../input/text';
import { completePlace, placeFields, withEdit, type Place } from '../place/location';
import type { RegionCode } from '../place/regions';
import { Problem } from '../problem/problem';
import { recordId, seenVersion, type Versioned } from '../record';
import { ORCHARD_SHORT_ID_LENGTH, shortIdPattern } from '../short-id';
import { COMMODITIES, type Commodity, type Produce } from './commodity';

export interface Orchard extends Versioned, Place, Produce {
  ownerUserId: string;
  regionCode: RegionCode;
  /** Part of each lot code; unique in the region. */
  shortId: string;
  name: string;
  gaccRegNo: string;
  areaHa: number;
  ownerName: string;
  /** Null in an officer's lists and sync. They get it by reading the one orchard. */
  ownerIdNo: string | null;
}

export const orchardFields = z.object({
  name: labelText(60),
  gaccRegNo: code({ min: 6, max: 30, forbidden: /[^A-Z0-9-]/u }),
  commodity: z.enum(COMMODITIES),
  commodityOther: z
    .preprocess((text) => (text === '' ? null : text), labelText(30).nullable())
    .optional(),
  areaHa: quantity({ max: 10_000, decimals: 2 }),
  ownerName: line(100),
  ownerIdNo: code({ min: 1, max: 40, forbidden: /[^A-Z0-9 ./-]/u }),
  ...placeFields,
});

export const orchardCreate = orchardFields.extend({
  id: recordId.optional(),
  /** The phone's proposal, which the server replaces on a clash. */
  shortId: z.string().regex(shortIdPattern(ORCHARD_SHORT_ID_LENGTH)).optional(),
});

export const orchardPatch = orchardFields.partial().extend({ version: seenVersion });

export type OrchardFields = z.output<typeof orchardFields>;
export type OrchardCreate = z.output<typeof orchardCreate>;

/** `other` needs its name, and no listed commodity keeps one. */
function settleProduce(input: { commodity: Commodity; commodityOther?: string | null }): Produce {
  const { commodity, commodityOther } = input;
  if (commodity !== 'other') return { commodity, commodityOther: null };
  if (commodityOther) return { commodity, commodityOther };
  throw new Problem('invalid_input', { fields: { commodityOther: { code: 'required' } } });
}

/** The values that a new orchard is stored with. */
export const settleOrchard = (fields: OrchardFields) => ({
  ...fields,
  ...completePlace(fields),
  ...settleProduce(fields),
});

export function editOrchard(
  orchard: Orchard,
  edit: Partial<OrchardFields>,
  { hasLots }: { hasLots: boolean },
): Orchard {
  const edited = withEdit(orchard, edit);
  if (hasLots && edited.commodity !== orchard.commodity) {
    throw Problem.at('commodity', 'commodity_fixed');
  }
  return { ...edited, ...settleProduce(edited) };
}
