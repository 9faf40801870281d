import type { Lot } from '@runut/domain/lot/lot';
import type { PhotoStamp } from '@runut/domain/photo/photo';
import { makeStamp } from '@runut/domain/photo/stamp';
import { REGIONS } from '@runut/domain/place/regions';
import sharp from 'sharp';
import { harvestScene } from '../scene';
import type { Post } from './accounts';
import { dayFromNow } from './calendar';
import type { Harvest } from './harvests';
import { ORCHARDS } from './places';

// About 20 m, and a few minutes, from one photo of a lot to the next.
const STEP_DEGREES = 0.000173;
const STEP_MS = 217_000;

const HALF_SIZE = { density: 36 };

async function photoForm(lot: Lot, stamp: PhotoStamp, seed: number): Promise<FormData> {
  const scene = harvestScene({ commodity: lot.commodity, seed, stamp });
  const jpeg = await sharp(Buffer.from(scene), HALF_SIZE).jpeg().toBuffer();
  const form = new FormData();
  for (const [name, value] of Object.entries(stamp)) form.append(name, String(value));
  form.append('photo', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }));
  return form;
}

/** Adds a lot with its stamped photos. */
export async function addHarvest(post: Post, orchardId: string, harvest: Harvest) {
  const { orchard, daysAgo, kg, notes, photos = 1, photographedAt = orchard } = harvest;
  const harvestDate = dayFromNow(-daysAgo);
  const lot = await post<Lot>('/lots', { orchardId, harvestDate, estWeightKg: kg, notes });
  const { lat, lng } = ORCHARDS[photographedAt];
  const lastAt = Math.min(Date.parse(`${harvestDate}T07:45:00+08:00`), Date.now());

  for (let left = photos; left > 0; left -= 1) {
    const stamp = makeStamp({
      fix: { lat: lat - left * STEP_DEGREES, lng, accuracyM: 4 + left, mocked: false },
      at: new Date(lastAt - left * STEP_MS),
      offsetMinutes: REGIONS.ST.offsetMinutes,
      lotCode: lot.lotCode,
    });
    await post(`/lots/${lot.id}/photos`, await photoForm(lot, stamp, Math.round(kg) + left));
  }
  return lot;
}
