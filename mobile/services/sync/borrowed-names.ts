import { EDITABLE_STATUSES } from '@runut/domain/shipment/qc';
import type { FeedKind } from '@runut/domain/sync/feed';
import type { Transaction } from '../database/database';
import { TABLES } from '../database/records';

// A lot shows its orchard's name, and a draft its packing house's. The server keeps these in step,
// but it knows nothing of an unsent rename, or of an unsent lot.
const BORROWINGS = [
  {
    parent: 'orchards',
    child: 'lots',
    join: 'parent.id = child.orchard_id',
    names: { orchardName: 'name', gaccRegNo: 'gaccRegNo', commodityOther: 'commodityOther' },
  },
  {
    parent: 'packingHouses',
    child: 'shipments',
    join: `parent.id = child.packing_house_id AND child.qc_status IN ('${EDITABLE_STATUSES.join(`', '`)}')`,
    names: { packingHouseName: 'name', packingHouseRegNo: 'regNo' },
  },
] as const;

const SIDES = ['parent', 'child'] as const;

function copyNames({ parent, child, join, names }: (typeof BORROWINGS)[number]): string {
  const pairs = Object.entries(names).map(([shown, own]) => `'$.${shown}', parent.doc -> '${own}'`);
  return `UPDATE ${TABLES[child]} AS child SET doc = json_set(child.doc, ${pairs.join()})
          FROM ${TABLES[parent]} AS parent WHERE ${join}`;
}

/** Brings up to date the names that one record lends or borrows. */
export async function refreshNamesOf(tx: Transaction, kind: FeedKind, id: string): Promise<void> {
  for (const borrowing of BORROWINGS) {
    const side = SIDES.find((one) => borrowing[one] === kind);
    if (side) await tx.run(`${copyNames(borrowing)} AND ${side}.id = ?`, [id]);
  }
}

/** The same for every record with unsent work, after a pull has brought the server's names. */
export async function refreshUnsentNames(tx: Transaction): Promise<void> {
  for (const borrowing of BORROWINGS)
    for (const side of SIDES)
      await tx.run(`${copyNames(borrowing)} AND ${side}.id IN (SELECT id FROM server_copies)`);
}
