import type { User } from '@runut/domain/account/account';
import { lotFields, type Lot, type LotCreate } from '@runut/domain/lot/lot';
import type { Orchard } from '@runut/domain/orchard/orchard';
import { CLAIMING_STATUSES } from '@runut/domain/shipment/qc';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { NEXT_VERSION } from '../database/fragments';
import { orchards } from '../orchards/queries';
import { pick } from '../records/pick';
import { visibleTo, type Resource } from '../records/resource';

const COLUMNS = sql`
  lots.id, lots.orchard_id AS "orchardId", orchards.name AS "orchardName",
  orchards.gacc_reg_no AS "gaccRegNo", orchards.commodity,
  orchards.commodity_other AS "commodityOther", lots.region_code AS "regionCode",
  lots.lot_code AS "lotCode", lots.harvest_date AS "harvestDate",
  lots.est_weight_kg AS "estWeightKg", lots.claimed_kg AS "claimedKg", lots.notes,
  lots.created_by AS "createdBy", lots.version, lots.created_at AS "createdAt",
  lots.updated_at AS "updatedAt", lots.deleted_at AS "deletedAt"`;

const ITS_ORCHARD = sql`JOIN orchards ON orchards.id = lots.orchard_id`;
const AUDITED = [...lotFields.keyof().options, 'lotCode' as const];

const inRegion = (user: User) => sql`lots.region_code = ${user.regionCode}`;

export const lots: Resource<Lot> = {
  table: 'lots',
  columns: () => COLUMNS,
  joins: ITS_ORCHARD,
  visibility: {
    operator: (user) => sql`lots.created_by = ${user.id}`,
    packhouse_admin: inRegion,
    officer: inRegion,
  },
  audited: (lot) => pick(lot, AUDITED),
};

/** Takes an orchard's next number for a day, and keeps the orchard from changing meanwhile. */
export const takeSequence = (
  tx: Queryable,
  user: User,
  { orchardId, harvestDate, sequence = 1 }: LotCreate,
) =>
  tx.first<Pick<Orchard, 'commodity' | 'regionCode' | 'shortId'> & { sequence: number }>(sql`
    WITH orchard AS (
      SELECT id, commodity, region_code, short_id FROM orchards
      WHERE id = ${orchardId} AND deleted_at IS NULL AND ${visibleTo(orchards, user)} FOR SHARE
    ), taken AS (
      INSERT INTO lot_sequences (orchard_id, harvest_date, last_sequence)
      SELECT id, ${harvestDate}, ${sequence} FROM orchard
      ON CONFLICT (orchard_id, harvest_date)
        DO UPDATE SET last_sequence = greatest(lot_sequences.last_sequence + 1, excluded.last_sequence)
      RETURNING last_sequence
    )
    SELECT commodity, region_code AS "regionCode", short_id AS "shortId", last_sequence AS sequence
    FROM orchard, taken`);

type NewLot = Pick<
  Lot,
  | 'id'
  | 'orchardId'
  | 'createdBy'
  | 'regionCode'
  | 'lotCode'
  | 'harvestDate'
  | 'estWeightKg'
  | 'notes'
>;

export const insertLot = (tx: Queryable, lot: NewLot) =>
  tx.one<Lot>(sql`
    WITH inserted AS (
      INSERT INTO lots (id, orchard_id, created_by, region_code, lot_code, harvest_date,
                        est_weight_kg, notes)
      VALUES (${lot.id}, ${lot.orchardId}, ${lot.createdBy}, ${lot.regionCode}, ${lot.lotCode},
              ${lot.harvestDate}, ${lot.estWeightKg}, ${lot.notes})
      RETURNING *)
    SELECT ${COLUMNS} FROM inserted lots ${ITS_ORCHARD}`);

export const updateLot = (tx: Queryable, lot: Lot) =>
  tx.one<Lot>(sql`
    WITH updated AS (
      UPDATE lots
      SET lot_code = ${lot.lotCode}, harvest_date = ${lot.harvestDate},
          est_weight_kg = ${lot.estWeightKg}, notes = ${lot.notes}, ${NEXT_VERSION}
      WHERE id = ${lot.id} RETURNING *)
    SELECT ${COLUMNS} FROM updated lots ${ITS_ORCHARD}`);

export const isInShipment = (tx: Queryable, lotId: string) =>
  tx.exists(sql`SELECT FROM shipment_lots WHERE lot_id = ${lotId} AND deleted_at IS NULL LIMIT 1`);

/** Locks lots, always in one order, and returns those that exist. */
export const lockLots = (tx: Queryable, lotIds: string[]) =>
  tx.all<Pick<Lot, 'id' | 'regionCode'>>(sql`
    SELECT id, region_code AS "regionCode" FROM lots
    WHERE id = ANY(${lotIds}) AND deleted_at IS NULL ORDER BY id FOR NO KEY UPDATE`);

/** The lots must be locked, so that the sum sees every shipment that got there first. */
export const recountClaims = (tx: Queryable, lotIds: string[]) =>
  tx.run(sql`
    UPDATE lots
    SET est_at_first_claim_kg = coalesce(est_at_first_claim_kg, est_weight_kg),
        claimed_kg = (
          SELECT coalesce(sum(line.net_weight_kg), 0) FROM shipment_lots line
          JOIN shipments ON shipments.id = line.shipment_id
          WHERE line.lot_id = lots.id AND line.deleted_at IS NULL
            AND shipments.qc_status = ANY(${CLAIMING_STATUSES}))
    WHERE id = ANY(${lotIds})`);
