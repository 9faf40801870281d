import { GOOD_ACCURACY_M, isLowAccuracy, type Point } from '../place/location';
import { dayInRegion } from '../place/regions';
import type { Params } from '../problem/problem';
import type { LotFacts, OrchardFacts, PhotoFacts } from './facts';
import type { Evidence, FindingCode, Observation } from './finding';
import {
  MAX_CLOCK_LEAD_MINUTES,
  MAX_DAYS_FROM_HARVEST,
  MAX_PIN_ALLOWANCE_M,
  ORCHARD_ELONGATION,
  ROADSIDE_M,
} from './thresholds';

const EARTH_RADIUS_M = 6_371_000;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
const inKm = (metres: number) => Math.round(metres / 10) / 100;

function metresBetween(from: Point, to: Point): number {
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const half = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(half, 1)));
}

/** How far from an orchard's pin an honest photo can seem to be. */
function allowedMetres(orchard: OrchardFacts, photo: PhotoFacts): number {
  const width = Math.sqrt((orchard.areaHa * 10_000) / ORCHARD_ELONGATION);
  const diagonal = Math.hypot(width, width * ORCHARD_ELONGATION);
  const pinError = Math.min(orchard.accuracyM ?? 0, MAX_PIN_ALLOWANCE_M);
  return diagonal + ROADSIDE_M + pinError + photo.accuracyM;
}

/** One photo's breach of a rule. The finding quotes the numbers of the one with the highest `degree`. */
interface Breach {
  degree: number;
  params?: Params;
  evidence?: Evidence;
}

type Rule = (photo: PhotoFacts, lot: LotFacts, orchard: OrchardFacts) => Breach | false;

const reused: Rule = ({ isReused, alsoIn }) =>
  alsoIn
    ? { degree: 1, params: { otherLotCode: alsoIn.lotCode }, evidence: { otherLotId: alsoIn.id } }
    : isReused && { degree: 0 };

const mocked: Rule = (photo) => photo.mocked && { degree: 0 };

const farFromOrchard: Rule = (photo, _lot, orchard) => {
  const distance = metresBetween(orchard, photo);
  const allowed = allowedMetres(orchard, photo);
  const params = { distanceKm: inKm(distance), allowedKm: inKm(allowed) };
  return distance > allowed && { degree: distance, params, evidence: { orchardId: orchard.id } };
};

const datedAfterUpload: Rule = ({ takenAt, uploadedAt }) => {
  const minutes = Math.ceil((Date.parse(takenAt) - Date.parse(uploadedAt)) / MINUTE_MS);
  return minutes > MAX_CLOCK_LEAD_MINUTES && { degree: minutes, params: { minutes } };
};

const farFromHarvest: Rule = ({ takenAt }, { harvestDate, regionCode }) => {
  const takenDate = dayInRegion(regionCode, new Date(takenAt));
  const days = Math.abs(Date.parse(takenDate) - Date.parse(harvestDate)) / DAY_MS;
  return days > MAX_DAYS_FROM_HARVEST && { degree: days, params: { days, takenDate, harvestDate } };
};

const lowAccuracy: Rule = (photo) =>
  isLowAccuracy(photo) && {
    degree: photo.accuracyM,
    params: { accuracyM: Math.ceil(photo.accuracyM), limitM: GOOD_ACCURACY_M },
  };

const RULES: [FindingCode, Rule][] = [
  ['photo_reused', reused],
  ['photo_mocked', mocked],
  ['photo_far_from_orchard', farFromOrchard],
  ['photo_dated_after_upload', datedAfterUpload],
  ['photo_far_from_harvest', farFromHarvest],
  ['photo_low_accuracy', lowAccuracy],
];

/** One finding for each rule that a lot's photos break, however many of them break it. */
export function* checkPhotos(
  photos: readonly PhotoFacts[],
  lot: LotFacts,
  orchard: OrchardFacts,
): Generator<Observation> {
  for (const [code, rule] of RULES) {
    const photoIds: string[] = [];
    let worst: Breach | undefined;
    for (const photo of photos) {
      const breach = rule(photo, lot, orchard);
      if (!breach) continue;
      photoIds.push(photo.id);
      if (!worst || breach.degree > worst.degree) worst = breach;
    }
    if (!worst) continue;
    yield {
      code,
      params: { lotCode: lot.lotCode, count: photoIds.length, ...worst.params },
      evidence: { lotId: lot.id, photoIds, ...worst.evidence },
    };
  }
}
