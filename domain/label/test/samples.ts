import { COUNTRY_CODES } from '../../place/countries';
import { REGION_CODES } from '../../place/regions';
import { totalBoxes, type Shipment, type ShipmentLot } from '../../shipment/shipment';
import { labelCount } from '../ranges';
import { emsOf } from '../typeset';
import { labelValues } from '../values';

const AT = '2026-09-16T02:00:00.000Z';

export const sampleLot = (more: Partial<ShipmentLot> = {}): ShipmentLot => ({
  lotId: 'lot',
  boxes: 40,
  netWeightKg: 320,
  lotCode: 'MAN-ST-20260915-A7K2-004',
  harvestDate: '2026-09-15',
  orchardId: 'orchard',
  orchardName: 'Kebun Manggis Lembah Hijau',
  gaccRegNo: 'ID-ST-OR-000123',
  commodity: 'mangosteen',
  commodityOther: null,
  ...more,
});

/** A passed shipment with no labels yet. */
export const sampleShipment = ({
  lots = [sampleLot()],
  ...more
}: Partial<Shipment> = {}): Shipment => ({
  id: 'shipment',
  version: 3,
  createdAt: AT,
  updatedAt: AT,
  deletedAt: null,
  shortId: '7Q3M9XKD',
  regionCode: 'ST',
  packingHouseId: 'house',
  packingHouseName: 'PT Contoh Buah Nusantara',
  packingHouseRegNo: 'KEMTAN RI PH-72-08-0001-0126',
  buyerName: 'Guangxi Fresh Import Co.',
  buyerCountry: 'CN',
  destPort: 'Qinzhou',
  containerNo: 'CSQU3054383',
  sealNo: 'SL123456',
  plannedShipDate: '2026-09-18',
  totalBoxes: totalBoxes(lots),
  lots,
  qcStatus: 'passed',
  qcReason: null,
  qcOfficerId: 'officer',
  qcAt: AT,
  history: [],
  labelRuns: [],
  ...more,
});

export function issued(
  shipment: Shipment,
  boxesPerLabel: number | null,
  { verifyBaseUrl = 'https://runut.example.go.id/verify', firstNumber = 1 } = {},
): Shipment {
  const run = { id: 'run', boxesPerLabel, firstNumber, verifyBaseUrl, createdAt: AT };
  return {
    ...shipment,
    labelRuns: [{ ...run, labelCount: labelCount(shipment.lots, boxesPerLabel) }],
  };
}

function widest(choices: Partial<Shipment>[]) {
  const ems = (choice: Partial<Shipment>) => {
    const facts = { ...sampleShipment(choice), ...sampleLot(), boxFrom: 1, boxTo: 1 };
    return emsOf(Object.values(labelValues(facts)).join(''), true);
  };
  return choices.reduce((best, choice) => (ems(choice) > ems(best) ? choice : best));
}

/** Every field as long as its form allows, with names made of `filler`. It has one label a lot. */
export function longestShipment(filler: string): Shipment {
  const text = (length: number) => filler.repeat(length).slice(0, length).trim();
  const lot = sampleLot({
    boxes: 10_000,
    netWeightKg: 9_999_999.999,
    lotCode: 'OTH-MU-20260915-WWWW-1000',
    orchardName: text(60),
    gaccRegNo: 'W'.repeat(30),
    commodity: 'other',
    commodityOther: text(30),
  });
  const shipment = sampleShipment({
    shortId: 'W'.repeat(8),
    packingHouseName: text(60),
    packingHouseRegNo: 'W'.repeat(40),
    destPort: text(30),
    lots: [lot, lot],
    ...widest(REGION_CODES.map((regionCode) => ({ regionCode }))),
    ...widest(COUNTRY_CODES.map((buyerCountry) => ({ buyerCountry }))),
  });
  const verifyBaseUrl = 'https://runut.example.go.id/'.padEnd(80, 'v');
  return issued(shipment, null, { verifyBaseUrl, firstNumber: 100_000 });
}
