import { randomUUID } from 'node:crypto';
import { sumKg } from '@runut/domain/input/weight';
import { Problem } from '@runut/domain/problem/problem';
import { CLAIMING_STATUSES, isEditable } from '@runut/domain/shipment/qc';
import { totalBoxes } from '@runut/domain/shipment/shipment';

const OWN = (row, user) => row.ownerId === user.id;
const REGION = (row, user) => row.regionCode === user.regionCode;
const VISIBLE = {
  orchards: { operator: OWN, officer: REGION },
  packingHouses: { packhouse_admin: OWN, officer: REGION },
  shipments: { packhouse_admin: OWN, officer: REGION },
  deliveries: { operator: OWN },
  lots: { operator: OWN, packhouse_admin: REGION, officer: REGION },
  photos: { operator: OWN, packhouse_admin: REGION, officer: REGION },
};

const sees = (user, row) => VISIBLE[row.kind][user.role]?.(row, user);

/** The fake server's records, who may see each, and the order in which they changed. */
export function createStore() {
  const rows = new Map();
  let clock = 0;

  const get = (id) => rows.get(id)?.record;
  const live = (kind) =>
    [...rows.values()]
      .filter((row) => row.kind === kind && !row.record.deletedAt)
      .map((row) => row.record);

  function insert(kind, owner, fields) {
    const record = { createdAt: new Date().toISOString(), deletedAt: null, ...fields };
    const regionCode = record.regionCode ?? get(record.lotId).regionCode;
    rows.set(record.id, { kind, ownerId: owner, regionCode, record, changedAt: (clock += 1) });
  }

  function update(id, fields) {
    const row = rows.get(id);
    const record = { ...row.record, ...fields };
    if (JSON.stringify(record) !== JSON.stringify(row.record))
      Object.assign(row, { record, changedAt: (clock += 1) });
  }

  function originOf({ orchardId }) {
    const { name, gaccRegNo, commodity, commodityOther } = get(orchardId);
    return { orchardId, orchardName: name, gaccRegNo, commodity, commodityOther };
  }

  /** Brings up to date whatever one record shows of another. */
  function derive() {
    for (const { id, packingHouseId, lots } of live('shipments').filter((one) =>
      isEditable(one.qcStatus),
    )) {
      update(id, {
        packingHouseName: get(packingHouseId).name,
        packingHouseRegNo: get(packingHouseId).regNo,
        totalBoxes: totalBoxes(lots),
        lots: lots.map((load) => {
          const lot = get(load.lotId);
          return { ...load, lotCode: lot.lotCode, harvestDate: lot.harvestDate, ...originOf(lot) };
        }),
      });
    }

    const loads = live('shipments').flatMap(
      ({ id, lots, packingHouseName, plannedShipDate, qcStatus }) =>
        lots.map(({ lotId, boxes, netWeightKg }) => ({
          lotId,
          boxes,
          netWeightKg,
          shipmentId: id,
          packingHouseName,
          plannedShipDate,
          qcStatus,
        })),
    );
    const unmatched = new Map(
      live('deliveries').map((one) => [one.shipmentId + one.lotId, one.id]),
    );
    for (const load of loads) {
      const id = unmatched.get(load.shipmentId + load.lotId);
      if (id) update(id, load);
      else insert('deliveries', get(load.lotId).createdBy, { ...load, id: randomUUID() });
      unmatched.delete(load.shipmentId + load.lotId);
    }
    for (const id of unmatched.values()) update(id, { deletedAt: new Date().toISOString() });

    for (const lot of live('lots')) {
      const claims = loads.filter(
        ({ lotId, qcStatus }) => lotId === lot.id && CLAIMING_STATUSES.includes(qcStatus),
      );
      update(lot.id, { ...originOf(lot), claimedKg: sumKg(claims.map((one) => one.netWeightKg)) });
    }
  }

  return {
    get,
    live,
    insert,
    update,
    derive,
    isOwner: (user, id) => OWN(rows.get(id), user),
    read(user, kind, id) {
      const row = rows.get(id);
      if (row?.kind !== kind || row.record.deletedAt || !sees(user, row))
        throw new Problem('not_found');
      return row.record;
    },
    changedAfter: (user, time) =>
      [...rows.values()]
        .filter((row) => row.changedAt > time && sees(user, row))
        .sort((a, b) => a.changedAt - b.changedAt),
  };
}
