import { z } from 'zod';
import { code, labelText, line, paragraph } from '../input/text';
import { placeFields, type Place } from '../place/location';
import type { RegionCode } from '../place/regions';
import { recordId, seenVersion, type Versioned } from '../record';

export interface PackingHouse extends Versioned, Place {
  adminUserId: string;
  regionCode: RegionCode;
  name: string;
  regNo: string;
  addressText: string;
  contactName: string;
}

export const packingHouseFields = z.object({
  name: labelText(60),
  regNo: code({ min: 1, max: 40, forbidden: /[^A-Z0-9 ./-]/u }),
  addressText: paragraph(300).min(1),
  contactName: line(100),
  ...placeFields,
});

export const packingHouseCreate = packingHouseFields.extend({ id: recordId.optional() });
export const packingHousePatch = packingHouseFields.partial().extend({ version: seenVersion });

export type PackingHouseFields = z.output<typeof packingHouseFields>;
