import { expect, test } from 'vitest';
import { examine } from './examine';

const PIN = { lat: -0.002, lng: 120.17 };
// A degree of latitude is 111,195 m. Going north from this pin crosses the equator.
const north = (metres) => ({ lat: PIN.lat + metres / 111_195 });

/** What is found in one honest shipment, once parts of it are changed. */
function found({ shipment, orchard, lot, photo, photos = [photo], seal } = {}) {
  return examine(
    { containerNo: 'CSQU3054383', sealNo: 'SL1', qcStatus: 'submitted', ...shipment },
    {
      orchards: [
        {
          ...{ id: 'o', name: 'Kebun', commodity: 'durian', areaHa: 4, yearKg: 500 },
          ...{ ...PIN, accuracyM: 8, locationSource: 'gps', ...orchard },
        },
      ],
      lots: [
        {
          ...{ id: 'l', orchardId: 'o', lotCode: 'L', harvestDate: '2026-09-15', regionCode: 'ST' },
          ...{ estWeightKg: 500, estAtFirstClaimKg: 500, claimedKg: 320, netWeightKg: 320 },
          ...{ withdrawnPhotoIds: [], failedIn: null, ...lot },
        },
      ],
      photos: photos.map((more, place) => ({
        ...{ id: `p${place}`, lotId: 'l', ...PIN, accuracyM: 10, mocked: false },
        ...{ takenAt: '2026-09-15T06:30:00+08:00', uploadedAt: '2026-09-30T00:00:00.000Z' },
        ...{ isReused: false, alsoIn: null, ...more },
      })),
      seal: { isReused: false, alsoOn: null, ...seal },
    },
  );
}

const taken = (takenAt) => ({ photo: { takenAt } });
const draft = (lot) => ({ shipment: { qcStatus: 'draft' }, lot });
const crop = (commodity, areaHa, yearKg) => ({ orchard: { commodity, areaHa, yearKg } });

// Four hectares allow 412.3 m, the roadside 200 m, and the two fixes 18 m.
test.each([
  ['photo_far_from_orchard', { photo: north(631) }, { photo: north(630) }],
  [
    'photo_far_from_orchard',
    { photo: north(4400), orchard: { areaHa: 400 } },
    { photo: north(4300), orchard: { areaHa: 400 } },
  ],
  [
    'photo_far_from_orchard',
    { photo: { ...north(671), accuracyM: 50 } },
    { photo: { ...north(670), accuracyM: 50 } },
  ],
  [
    'photo_far_from_orchard',
    { photo: north(3700), orchard: { accuracyM: 900_000 } },
    { photo: north(3600), orchard: { accuracyM: 900_000 } },
  ],
  ['photo_low_accuracy', { photo: { accuracyM: 50.1 } }, { photo: { accuracyM: 50 } }],
  ['photo_far_from_harvest', taken('2026-09-18T16:00:00Z'), taken('2026-09-18T15:59:59Z')],
  [
    'photo_far_from_harvest',
    taken('2026-09-11T23:59:00+08:00'),
    taken('2026-09-12T00:00:00+08:00'),
  ],
  [
    'photo_dated_after_upload',
    { photo: { uploadedAt: '2026-09-14T22:19:59.000Z' } },
    { photo: { uploadedAt: '2026-09-14T22:20:00.000Z' } },
  ],
  ['lot_overclaimed', { lot: { claimedKg: 500.001 } }, { lot: { claimedKg: 500 } }],
  ['lot_overclaimed', draft({ claimedKg: 180.001 }), draft({ claimedKg: 180 })],
  [
    'lot_overclaimed',
    draft({ estWeightKg: 0.299, claimedKg: 0.1, netWeightKg: 0.2 }),
    draft({ estWeightKg: 0.3, claimedKg: 0.1, netWeightKg: 0.2 }),
  ],
  ['lot_overclaimed', { shipment: { qcStatus: 'returned' } }, { shipment: { qcStatus: 'failed' } }],
  ['lot_estimate_raised', { lot: { estWeightKg: 501 } }, { lot: { estWeightKg: 499 } }],
  ['orchard_yield_implausible', crop('durian', 1.1, 33_001), crop('durian', 1.1, 33_000)],
  ['orchard_yield_implausible', crop('mangosteen', 2, 40_001), crop('mangosteen', 2, 40_000)],
  ['orchard_yield_implausible', crop('salak', 0.29, 14_501), crop('salak', 0.29, 14_500)],
  ['orchard_yield_implausible', crop('banana', 1, 80_001), crop('banana', 1, 80_000)],
  ['orchard_yield_implausible', crop('banana', 1, 900_000), crop('other', 1, 900_000)],
])('%s is raised by %j and not by %j', (code, breach, nearMiss) => {
  expect(found(breach).map((finding) => finding.code)).toEqual([code]);
  expect(found(nearMiss)).toEqual([]);
});

test('photos that break one rule make one finding, with the numbers of the worst', () => {
  expect(found({ photos: [north(2000), {}, north(12_400)] })).toEqual([
    {
      code: 'photo_far_from_orchard',
      params: { lotCode: 'L', count: 2, distanceKm: 12.4, allowedKm: 0.63 },
      evidence: { lotId: 'l', orchardId: 'o', photoIds: ['p0', 'p2'] },
    },
  ]);
});

test('a yield just over its ceiling does not read as equal to it', () => {
  expect(found(crop('durian', 1.1, 33_001))[0].params).toMatchObject({
    tonnesPerHa: 30.1,
    ceiling: 30,
  });
});
