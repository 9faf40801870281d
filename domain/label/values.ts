import { COMMODITY_NAMES, type Produce } from '../orchard/commodity';
import { countryName } from '../place/countries';
import { REGIONS } from '../place/regions';
import type { Shipment, ShipmentLot } from '../shipment/shipment';
import type { BoxRange } from './label';
import { inAllLanguages, LABEL_WORDS, type CAPTIONS } from './wording';

export type LabelField = keyof typeof CAPTIONS;
export type LabelValues = Record<LabelField, string>;

/** All that one label states. */
export type LabelFacts = Produce &
  Omit<BoxRange, 'lotId'> &
  Pick<ShipmentLot, 'lotCode' | 'harvestDate' | 'orchardName' | 'gaccRegNo'> &
  Pick<Shipment, 'packingHouseName' | 'packingHouseRegNo' | 'regionCode'> &
  Pick<Shipment, 'buyerCountry' | 'destPort' | 'totalBoxes'>;

export const boxSpan = ({ boxFrom, boxTo }: Pick<BoxRange, 'boxFrom' | 'boxTo'>): string =>
  boxFrom === boxTo ? `${boxFrom}` : `${boxFrom}–${boxTo}`;

/** The facts in words. The label and its public page both show these, so they agree to the letter. */
export function labelValues(facts: LabelFacts): LabelValues {
  const { indonesia } = LABEL_WORDS;
  const region = REGIONS[facts.regionCode];
  const country = inAllLanguages({
    en: countryName(facts.buyerCountry, 'en'),
    id: countryName(facts.buyerCountry, 'id'),
    zh: countryName(facts.buyerCountry, 'zh'),
  });
  return {
    commodity: facts.commodityOther ?? inAllLanguages(COMMODITY_NAMES[facts.commodity]),
    // No thousands separator: the three languages disagree on what it is.
    netWeight: `${facts.netWeightKg} kg`,
    lotCode: facts.lotCode,
    harvestDate: facts.harvestDate,
    orchard: facts.orchardName,
    gaccRegNo: facts.gaccRegNo,
    packingHouse: facts.packingHouseName,
    houseRegNo: facts.packingHouseRegNo,
    origin: `${region.name}, ${indonesia.en} / ${indonesia.zh}${region.zh}`,
    destination: `${facts.destPort}, ${country}`,
    boxes: `${boxSpan(facts)} / ${facts.totalBoxes}`,
  };
}

/** A code is read off and typed in, so it stays on one line wherever it can. */
export const isCode = (field: LabelField): boolean =>
  field === 'lotCode' || field === 'gaccRegNo' || field === 'houseRegNo';
