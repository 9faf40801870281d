import type { BoxRange } from '@runut/domain/label/label';
import { COMMODITY_NAMES } from '@runut/domain/orchard/commodity';
import { countryName } from '@runut/domain/place/countries';
import type { Load, ShipmentLot } from '@runut/domain/shipment/shipment';
import { day, text, words, type Column } from './sheet';
import { WORDS } from './wording';

export type Harvest = Omit<ShipmentLot, keyof Load | 'orchardId'>;
export type Boxes = Omit<BoxRange, 'lotId'>;

export const country = (code: string) =>
  words({ en: countryName(code, 'en'), id: countryName(code, 'id'), zh: countryName(code, 'zh') });

export const HARVEST_COLUMNS: Column<Harvest>[] = [
  { caption: WORDS.lotCode, width: 30, cell: ({ lotCode }) => text(lotCode) },
  {
    caption: WORDS.commodity,
    width: 28,
    cell: ({ commodity, commodityOther }) =>
      commodityOther ? text(commodityOther) : words(COMMODITY_NAMES[commodity]),
  },
  { caption: WORDS.orchard, width: 30, cell: ({ orchardName }) => text(orchardName) },
  { caption: WORDS.gaccRegNo, width: 22, cell: ({ gaccRegNo }) => text(gaccRegNo) },
  { caption: WORDS.harvestDate, width: 15, cell: ({ harvestDate }) => day(harvestDate) },
];

export const BOX_COLUMNS: Column<Boxes>[] = [
  { caption: WORDS.firstBox, width: 13, cell: ({ boxFrom }) => boxFrom },
  { caption: WORDS.lastBox, width: 13, cell: ({ boxTo }) => boxTo },
  {
    caption: WORDS.boxCount,
    width: 14,
    cell: (span) => span.boxTo - span.boxFrom + 1,
    summed: true,
  },
  { caption: WORDS.netKg, width: 18, cell: ({ netWeightKg }) => netWeightKg, summed: true },
];
