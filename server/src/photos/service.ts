import { randomUUID } from 'node:crypto';
import type { User } from '@runut/domain/account/account';
import { may } from '@runut/domain/account/permissions';
import { lotHoldIds } from '@runut/domain/evidence/hold';
import { assertRoomForPhoto, type Photo, type PhotoUpload } from '@runut/domain/photo/photo';
import { Problem } from '@runut/domain/problem/problem';
import type { Queryable } from '../database/database';
import { assertNotHeld } from '../holds/queries';
import { lots } from '../lots/queries';
import { findEvenIfDeleted, orNotFound, read } from '../records/resource';
import type { Change } from '../records/write';
import { storeFile } from './files';
import type { Jpeg } from './jpeg';
import {
  countPhotos,
  hasGoneToQc,
  insertExpected,
  lockPhotoLot,
  markDeleted,
  markStored,
  photos,
} from './queries';

/** Finds a photo's place in its lot, or gives it one if the lot has room. */
export async function reservePhoto(tx: Queryable, user: User, lotId: string, id: string) {
  const lot = orNotFound(await lockPhotoLot(tx, user, lotId));
  const { count, isKnown } = await countPhotos(tx, lotId, id);
  const before = isKnown ? await findEvenIfDeleted(tx, photos, user, id) : undefined;
  if (!before) assertRoomForPhoto(count);
  return { lot, before, after: before ?? (await insertExpected(tx, lot, id)) };
}

export async function storePhoto(
  tx: Queryable,
  user: User,
  lotId: string,
  { id = randomUUID(), ...upload }: PhotoUpload,
  jpeg: Jpeg,
): Promise<Change<Photo>> {
  const { lot, before } = await reservePhoto(tx, user, lotId, id);
  if (before?.uploadState === 'done') return { before, after: before };
  if (before?.deletedAt) throw new Problem('photo_withdrawn');

  // The month comes first so that the files can be partitioned and archived by season.
  const storageKey = `${new Date().toISOString().slice(0, 7)}/${id}.jpg`;
  const stamp = { ...upload, stampedCode: upload.stampedCode ?? lot.lotCode };
  await storeFile(tx, storageKey, jpeg.bytes);
  return { after: await markStored(tx, id, storageKey, stamp, jpeg) };
}

/** The grower deletes a photo; the grower or an officer withdraws one that has not arrived. */
export async function removePhoto(tx: Queryable, user: User, id: string): Promise<Change<Photo>> {
  const { lotId } = await read(tx, photos, user, id);
  await lockPhotoLot(tx, user, lotId);
  const before = await read(tx, photos, user, id);
  if (before.uploadState === 'done') {
    if (!may(user.role, 'grow')) throw new Problem('wrong_role');
    if (await hasGoneToQc(tx, lotId)) throw new Problem('photo_is_evidence');
    await assertNotHeld(tx, lotHoldIds(await read(tx, lots, user, lotId)));
  }
  return { before, after: await markDeleted(tx, id) };
}
