import type { User } from '@runut/domain/account/account';
import type { Lot } from '@runut/domain/lot/lot';
import type { Photo, PhotoStamp } from '@runut/domain/photo/photo';
import { EVIDENCE_STATUSES } from '@runut/domain/shipment/qc';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { lots } from '../lots/queries';
import { visibleTo, type Resource } from '../records/resource';
import type { Jpeg } from './jpeg';

const COLUMNS = sql`
  id, lot_id AS "lotId",
  CASE WHEN storage_key IS NULL THEN 'queued' ELSE 'done' END AS "uploadState",
  storage_key AS "storageKey", taken_at AS "takenAt", lat, lng, accuracy_m AS "accuracyM", mocked,
  stamped_code AS "stampedCode", size_bytes AS "sizeBytes", uploaded_at AS "uploadedAt",
  created_at AS "createdAt", deleted_at AS "deletedAt"`;

const inRegion = (user: User) => sql`photos.region_code = ${user.regionCode}`;

export const photos: Resource<Photo> = {
  table: 'photos',
  columns: () => COLUMNS,
  visibility: {
    operator: (user) => sql`photos.created_by = ${user.id}`,
    packhouse_admin: inRegion,
    officer: inRegion,
  },
  audited: ({ lotId, uploadState }) => ({ lotId, uploadState }),
};

export type PhotoLot = Pick<Lot, 'id' | 'lotCode' | 'regionCode' | 'createdBy'>;

/** A lot's photos change only under its lock, which a submit also takes. */
export const lockPhotoLot = (tx: Queryable, user: User, lotId: string) =>
  tx.first<PhotoLot>(sql`
    SELECT id, lot_code AS "lotCode", region_code AS "regionCode", created_by AS "createdBy"
    FROM lots WHERE id = ${lotId} AND deleted_at IS NULL AND ${visibleTo(lots, user)}
    FOR NO KEY UPDATE`);

/** How many photos a lot has, and whether this id is or ever was one of them. */
export const countPhotos = (tx: Queryable, lotId: string, photoId: string) =>
  tx.one<{ count: number; isKnown: boolean }>(sql`
    SELECT count(*) FILTER (WHERE deleted_at IS NULL) AS count,
           count(*) FILTER (WHERE id = ${photoId}) > 0 AS "isKnown"
    FROM photos WHERE lot_id = ${lotId}`);

export const insertExpected = (tx: Queryable, lot: PhotoLot, id: string) =>
  tx.one<Photo>(sql`
    INSERT INTO photos (id, lot_id, created_by, region_code)
    VALUES (${id}, ${lot.id}, ${lot.createdBy}, ${lot.regionCode}) RETURNING ${COLUMNS}`);

export const markStored = (
  tx: Queryable,
  id: string,
  storageKey: string,
  stamp: PhotoStamp,
  jpeg: Jpeg,
) =>
  tx.one<Photo>(sql`
    UPDATE photos
    SET storage_key = ${storageKey}, taken_at = ${stamp.takenAt}, lat = ${stamp.lat},
        lng = ${stamp.lng}, accuracy_m = ${stamp.accuracyM}, mocked = ${stamp.mocked},
        stamped_code = ${stamp.stampedCode}, size_bytes = ${jpeg.bytes.length},
        image_digest = ${jpeg.imageDigest}, uploaded_at = now()
    WHERE id = ${id} RETURNING ${COLUMNS}`);

export const markDeleted = (tx: Queryable, id: string) =>
  tx.one<Photo>(sql`UPDATE photos SET deleted_at = now() WHERE id = ${id} RETURNING ${COLUMNS}`);

export const deletePhotosOfLot = (tx: Queryable, lotId: string) =>
  tx.run(sql`UPDATE photos SET deleted_at = now() WHERE lot_id = ${lotId} AND deleted_at IS NULL`);

export const hasGoneToQc = (tx: Queryable, lotId: string) =>
  tx.exists(sql`
    SELECT FROM shipment_lots line JOIN shipments ON shipments.id = line.shipment_id
    WHERE line.lot_id = ${lotId} AND line.deleted_at IS NULL
      AND shipments.qc_status = ANY(${EVIDENCE_STATUSES})
    LIMIT 1`);

export const lotsAwaitingPhotos = (tx: Queryable, lotIds: string[]) =>
  tx.all<{ lotCode: string }>(sql`
    SELECT DISTINCT lots.lot_code AS "lotCode" FROM photos JOIN lots ON lots.id = photos.lot_id
    WHERE lot_id = ANY(${lotIds}) AND storage_key IS NULL AND photos.deleted_at IS NULL ORDER BY 1`);
