import { z } from 'zod';
import { code } from '../input/text';
import { accuracyM, latitude, longitude, type Point } from '../place/location';
import { Problem } from '../problem/problem';
import { recordId } from '../record';

export const MAX_PHOTO_BYTES = 300_000;
const MAX_PHOTOS_PER_LOT = 20;

/** When and where a photo was taken. The banner and the stored record both come from this one value. */
export interface PhotoStamp extends Point {
  /** Local time with its offset, such as `2026-09-15T06:30:12+08:00`. */
  takenAt: string;
  accuracyM: number;
  /** The phone reported that the fix came from a mock-location app. */
  mocked: boolean;
  /** The lot code in the banner, which is the provisional one for a lot made offline. */
  stampedCode: string;
}

interface PhotoSlot {
  id: string;
  lotId: string;
  createdAt: string;
  deletedAt: string | null;
}

/** A photo that a phone has announced and not yet sent. */
export interface ExpectedPhoto extends PhotoSlot {
  uploadState: 'queued';
}

export interface StoredPhoto extends PhotoSlot, PhotoStamp {
  uploadState: 'done';
  storageKey: string;
  sizeBytes: number;
  uploadedAt: string;
}

export type Photo = ExpectedPhoto | StoredPhoto;

export const photoAnnouncement = z.object({ id: recordId });

const formNumber = (rule: z.ZodNumber) => z.string().trim().min(1).transform(Number).pipe(rule);

/** The text parts of a multipart upload. */
export const photoUpload = z.object({
  id: recordId.optional(),
  takenAt: z.iso.datetime({ offset: true }).max(40),
  lat: formNumber(latitude),
  lng: formNumber(longitude),
  accuracyM: formNumber(accuracyM),
  mocked: z.stringbool().default(false),
  stampedCode: code({ min: 1, max: 40, forbidden: /[^A-Z0-9-]/u }).optional(),
});

export type PhotoUpload = z.output<typeof photoUpload>;

export const whyNoMorePhotos = (photoCount: number): Problem | undefined =>
  photoCount < MAX_PHOTOS_PER_LOT
    ? undefined
    : new Problem('photo_limit', { params: { limit: MAX_PHOTOS_PER_LOT } });

export function assertRoomForPhoto(photoCount: number): void {
  const problem = whyNoMorePhotos(photoCount);
  if (problem) throw problem;
}
