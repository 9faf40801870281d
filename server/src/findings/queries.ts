import type {
  Facts,
  LotFacts,
  OrchardFacts,
  PhotoFacts,
  SealFacts,
} from '@runut/domain/evidence/facts';
import type { RecordedDecision } from '@runut/domain/evidence/finding';
import { dayInRegion } from '@runut/domain/place/regions';
import { lotIdsOf, type Shipment } from '@runut/domain/shipment/shipment';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';

// Every list is ordered, because a finding's key must not depend on how rows happen to be stored.

const OTHER_SHIPMENT = sql`json_build_object('id', other.id, 'containerNo', other.container_no)`;

const orchardFacts = (db: Queryable, { lots, regionCode }: Shipment) =>
  db.all<OrchardFacts>(sql`
    SELECT id, name, commodity, area_ha AS "areaHa", lat, lng, accuracy_m AS "accuracyM",
           location_source AS "locationSource",
           (SELECT coalesce(sum(greatest(est_weight_kg, claimed_kg)), 0) FROM lots
            WHERE orchard_id = orchards.id AND deleted_at IS NULL
              AND harvest_date > ${dayInRegion(regionCode, new Date())}::date - interval '1 year'
           ) AS "yearKg"
    FROM orchards WHERE id = ANY(${lots.map(({ orchardId }) => orchardId)}) ORDER BY name, id`);

const lotFacts = (db: Queryable, shipment: Shipment) =>
  db.all<LotFacts>(sql`
    SELECT lots.id, lots.orchard_id AS "orchardId", lot_code AS "lotCode",
           harvest_date AS "harvestDate", region_code AS "regionCode",
           est_weight_kg AS "estWeightKg", claimed_kg AS "claimedKg",
           est_at_first_claim_kg AS "estAtFirstClaimKg", line.net_weight_kg AS "netWeightKg",
           ARRAY(SELECT id::text FROM photos
                 WHERE lot_id = lots.id AND storage_key IS NULL AND deleted_at IS NOT NULL
                 ORDER BY 1) AS "withdrawnPhotoIds",
           (SELECT ${OTHER_SHIPMENT} FROM shipment_lots used
            JOIN shipments other ON other.id = used.shipment_id
            WHERE used.lot_id = lots.id AND used.deleted_at IS NULL
              AND used.shipment_id <> line.shipment_id AND other.qc_status = 'failed'
            ORDER BY other.qc_at DESC, other.id LIMIT 1) AS "failedIn"
    FROM shipment_lots line JOIN lots ON lots.id = line.lot_id
    WHERE line.shipment_id = ${shipment.id} AND line.deleted_at IS NULL ORDER BY line.position`);

const SAME_IMAGE = sql`
  twin.image_digest = photos.image_digest AND twin.lot_id <> photos.lot_id
  AND twin.deleted_at IS NULL`;

const photoFacts = (db: Queryable, shipment: Shipment) =>
  db.all<PhotoFacts>(sql`
    SELECT id, lot_id AS "lotId", taken_at AS "takenAt", uploaded_at AS "uploadedAt", lat, lng,
           accuracy_m AS "accuracyM", mocked, reuse.found IS NOT NULL AS "isReused",
           CASE WHEN reuse.found THEN (
             SELECT json_build_object('id', id, 'lotCode', lot_code) FROM lots WHERE id = (
               SELECT twin.lot_id FROM photos twin
               WHERE ${SAME_IMAGE} AND twin.region_code = photos.region_code ORDER BY 1 LIMIT 1)
           ) END AS "alsoIn"
    FROM photos
    LEFT JOIN LATERAL (SELECT true AS found FROM photos twin WHERE ${SAME_IMAGE} LIMIT 1) reuse ON true
    WHERE lot_id = ANY(${lotIdsOf(shipment)}) AND storage_key IS NOT NULL AND deleted_at IS NULL
    ORDER BY created_at, id`);

function sealFacts(db: Queryable, { id, sealNo, regionCode }: Shipment) {
  const sameSeal = sql`
    FROM shipments other
    WHERE bare(other.seal_no) = bare(${sealNo}) AND other.id <> ${id}
      AND other.qc_status <> 'draft' AND other.deleted_at IS NULL`;
  return db.one<SealFacts>(sql`
    SELECT EXISTS (SELECT ${sameSeal}) AS "isReused",
           (SELECT ${OTHER_SHIPMENT} ${sameSeal} AND other.region_code = ${regionCode}
            ORDER BY other.created_at, other.id LIMIT 1) AS "alsoOn"`);
}

export const gatherFacts = async (db: Queryable, shipment: Shipment): Promise<Facts> => ({
  orchards: await orchardFacts(db, shipment),
  lots: await lotFacts(db, shipment),
  photos: await photoFacts(db, shipment),
  seal: await sealFacts(db, shipment),
});

export const listDecisions = (db: Queryable, shipmentId: string) =>
  db.all<RecordedDecision>(sql`
    SELECT status, at, actor_name AS "actorName", findings FROM shipment_events
    WHERE shipment_id = ${shipmentId} AND status <> 'submitted' ORDER BY id`);
