import type { LabelFacts } from '@runut/domain/label/values';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { SHIPMENT_IS_HELD } from '../holds/queries';

/** All that the public may learn from a serial. */
export interface PublicLabel extends LabelFacts {
  serial: string;
  containerNo: string;
  sealNo: string;
  submittedAt: string | null;
  qcAt: string;
  held: boolean;
}

export const findPublicLabel = (db: Queryable, serial: string, { unless }: { unless: Sql }) =>
  db.first<PublicLabel>(sql`
    SELECT serial, box_from AS "boxFrom", box_to AS "boxTo", labels.net_weight_kg AS "netWeightKg",
           commodity, commodity_other AS "commodityOther", lot_code AS "lotCode",
           harvest_date AS "harvestDate", orchard_name AS "orchardName", gacc_reg_no AS "gaccRegNo",
           frozen_house_name AS "packingHouseName", frozen_house_reg_no AS "packingHouseRegNo",
           region_code AS "regionCode", buyer_country AS "buyerCountry", dest_port AS "destPort",
           total_boxes AS "totalBoxes", container_no AS "containerNo", seal_no AS "sealNo",
           (SELECT max(at) FROM shipment_events
            WHERE shipment_id = shipments.id AND status = 'submitted') AS "submittedAt",
           qc_at AS "qcAt", ${SHIPMENT_IS_HELD} AS held
    FROM labels
    JOIN shipment_lines USING (shipment_id, lot_id)
    JOIN shipments ON shipments.id = labels.shipment_id
    WHERE serial = ${serial} AND NOT ${unless}`);
