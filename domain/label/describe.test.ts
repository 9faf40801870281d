import fc from 'fast-check';
import { expect, test } from 'vitest';
import { COMMODITIES } from '../orchard/commodity';
import { orchardFields } from '../orchard/orchard';
import { packingHouseFields } from '../packing-house/packing-house';
import { COUNTRY_CODES } from '../place/countries';
import { REGION_CODES } from '../place/regions';
import { QC_STATUSES } from '../shipment/qc';
import { shipmentFields } from '../shipment/shipment';
import { labelContents, unprintableIn } from './contents';
import { describeLabel } from './describe';
import { facesOf, LEFT, PAGE, RIGHT } from './drawing';
import { firstUnprintable } from './font-coverage';
import { issued, longestShipment, sampleLot, sampleShipment } from './test/samples';
import { labelValues } from './values';

const lastLabelOf = (shipment) => labelContents(shipment, null, { from: 1, to: 2 }).at(-1);
const ORDINARY = lastLabelOf(issued(sampleShipment(), null));
const LONGEST = lastLabelOf(longestShipment('龘'));

const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.01 &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.01;

/** All that is wrong with a label. */
function faultsOf(content) {
  const { texts, rules, qrPlace } = describeLabel(content);
  const clear = 4 * qrPlace.moduleSide;
  const side = qrPlace.side + 2 * clear;
  const code = {
    text: 'QR',
    x: qrPlace.x - clear,
    y: qrPlace.y - clear,
    width: side,
    height: side,
  };
  const inked = [
    ...texts.map((run) => ({ ...run, y: run.y - 0.85 * run.size, height: 1.08 * run.size })),
    ...rules,
  ];
  const printed = texts.map(({ text }) => text.replaceAll(' ', '')).join('');
  return [
    ...inked.flatMap((box, index) =>
      [code, ...inked.slice(0, index)]
        .filter((other) => overlap(box, other))
        .map((other) => `${box.text} overlaps ${other.text}`),
    ),
    ...inked
      .filter(
        (box) =>
          box.x < LEFT || box.x + box.width > RIGHT + 0.01 || box.y + box.height > PAGE.height - 16,
      )
      .map(({ text }) => `${text} is in the margin`),
    ...[...Object.values(labelValues(content)), content.serial]
      .filter((value) => !printed.includes(value.replaceAll(' ', '')))
      .map((value) => `${value} is cut short`),
    ...texts
      .filter(({ face, size }) => size < (face === 'bold' ? 17 : 20))
      .map(({ text }) => `${text} is too small`),
    ...(qrPlace.moduleSide < 4 ? ['the code is too fine'] : []),
  ];
}

test('the longest sample is as long as the forms allow', () => {
  const rules = {
    orchardName: orchardFields.shape.name,
    gaccRegNo: orchardFields.shape.gaccRegNo,
    commodityOther: orchardFields.shape.commodityOther,
    packingHouseName: packingHouseFields.shape.name,
    packingHouseRegNo: packingHouseFields.shape.regNo,
    destPort: shipmentFields.shape.destPort,
  };
  for (const [field, rule] of Object.entries(rules)) {
    const accepts = (text) => rule.safeParse(text).success;
    expect([accepts(LONGEST[field]), accepts(`${LONGEST[field]}W`)], field).toEqual([true, false]);
  }
});

// № is the font's widest character.
test.each(['龘', '№', 'W', '№№№№№№№№№№№№№ ', 'Kebun '])(
  'the longest values fit, made of %j',
  (filler) => {
    expect(faultsOf(lastLabelOf(longestShipment(filler)))).toEqual([]);
  },
);

test('so does any mix of shorter ones', () => {
  const text = (characters, maxLength) =>
    fc
      .string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength, size: 'max' })
      .map((typed) => typed.replace(/ +/g, ' ').trim() || 'A');
  const name = (maxLength) => text('Wmia №果园龘,/ ', maxLength);
  const values = fc.record({
    orchardName: name(60),
    packingHouseName: name(60),
    destPort: name(30),
    commodityOther: fc.option(name(30)),
    gaccRegNo: text('WM0-', 30),
    packingHouseRegNo: text('WM0- /', 40),
    regionCode: fc.constantFrom(...REGION_CODES),
    buyerCountry: fc.oneof(fc.constant('CN'), fc.constantFrom(...COUNTRY_CODES)),
  });
  const shortAddress = { ...ORDINARY, verifyUrl: `https://a.id?s=${ORDINARY.serial}` };
  fc.assert(
    fc.property(fc.constantFrom(ORDINARY, LONGEST, shortAddress), values, (base, more) => {
      expect(faultsOf({ ...base, ...more })).toEqual([]);
    }),
    { numRuns: 400 },
  );
});

test('every country prints', () => {
  for (const buyerCountry of COUNTRY_CODES) {
    expect(unprintableIn(sampleShipment({ buyerCountry })), buyerCountry).toBeUndefined();
    expect(faultsOf({ ...ORDINARY, buyerCountry })).toEqual([]);
  }
});

test('a label for China with Latin names needs only the two small faces', () => {
  const contents = [
    ...REGION_CODES.map((regionCode) => ({ ...ORDINARY, regionCode })),
    ...COMMODITIES.map((commodity) => ({ ...ORDINARY, commodity })),
  ];
  expect(contents.flatMap(faultsOf)).toEqual([]);
  expect([...new Set(contents.map(describeLabel).flatMap(facesOf))]).toEqual(['captions', 'bold']);
});

test('a label without a serial has no code, and before a pass says that it is a draft', () => {
  for (const qcStatus of QC_STATUSES) {
    const { qrCode, texts } = describeLabel(lastLabelOf(sampleShipment({ qcStatus })));
    expect(qrCode).toBeUndefined();
    expect(texts.some(({ text }) => text === 'DRAFT')).toBe(qcStatus !== 'passed');
  }
});

test('uncommon characters print, and one that the font lacks is named', () => {
  expect(firstUnprintable('Nguyễn Sa’diyah Müller 龘䶮𫘝 榴槤 ドリアン')).toBeUndefined();
  expect(['Łódź', '두리안', 'Kebun 🍌'].map(firstUnprintable)).toEqual(['Ł', '두', '🍌']);
  const lots = [sampleLot(), sampleLot({ orchardName: 'Kebun ทุเรียน' })];
  expect(unprintableIn(sampleShipment({ lots }))).toBe('ท');
});
