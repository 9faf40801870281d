import type { Context } from '@runut/server/context';
import { addAccount, signIn, type Post } from './accounts';
import { addHarvest } from './add-harvest';
import { dayFromNow } from './calendar';
import { CONTAINERS } from './containers';
import { EARLIER, RECENT, type Harvest } from './harvests';
import { CAST, DEMO_LOGINS } from './logins';
import { HOUSES, ORCHARDS } from './places';

/** Adds every row of a table, and gives their ids under the same names. */
async function addAll<Name extends string, Row>(
  rows: Record<Name, Row>,
  add: (row: Row) => Promise<{ id: string }>,
): Promise<Record<Name, string>> {
  const ids: Record<string, string> = {};
  for (const [name, row] of Object.entries<Row>(rows)) ids[name] = (await add(row)).id;
  return ids;
}

async function addShipments(
  packer: Post,
  officer: Post,
  lotIds: Record<keyof typeof RECENT, string>,
) {
  const houseIds = await addAll(HOUSES, (house) => packer('/packing-houses', house));
  for (const [index, container] of CONTAINERS.entries()) {
    const { house, loads, kgPerBox, qcStatus, qcReason, boxesPerLabel, ...fields } = container;
    const { id } = await packer('/shipments', {
      ...fields,
      packingHouseId: houseIds[house],
      buyerCountry: 'CN',
      plannedShipDate: dayFromNow(index),
      lots: loads.map(([lot, boxes]) => ({
        lotId: lotIds[lot],
        boxes,
        netWeightKg: boxes * kgPerBox,
      })),
    });
    if (qcStatus === 'draft') continue;
    await packer(`/shipments/${id}/submit`, {});
    if (qcStatus === 'submitted') continue;
    await officer(`/shipments/${id}/qc`, { qcStatus, qcReason, seenFindings: [] });
    if (qcStatus === 'passed') await packer('/labels', { shipmentId: id, boxesPerLabel });
  }
}

/** Fills an empty database with eight weeks of one province's season, as its users would. */
export async function addDemoData(context: Context, serverUrl: string): Promise<void> {
  await Promise.all(DEMO_LOGINS.map((login) => addAccount(context, login)));
  const [siti, wayan, packer, officer] = await Promise.all([
    signIn(serverUrl, CAST.siti),
    signIn(serverUrl, CAST.wayan),
    signIn(serverUrl, CAST.packer),
    signIn(serverUrl, CAST.officer),
  ]);
  const growers = { siti, wayan };

  const orchardIds = await addAll(ORCHARDS, ({ grower, ...fields }) =>
    growers[grower]('/orchards', fields),
  );
  const harvest = (lot: Harvest) =>
    addHarvest(growers[ORCHARDS[lot.orchard].grower], orchardIds[lot.orchard], lot);
  async function addEarlier() {
    for (const lot of EARLIER) await harvest(lot);
  }
  // Two at a time: drawing a photo takes one of the four threads that the server needs too.
  const [lotIds] = await Promise.all([addAll(RECENT, harvest), addEarlier()]);
  await addShipments(packer, officer, lotIds);

  const lifted = await officer('/holds', {
    targetKind: 'orchard',
    targetId: orchardIds.salak,
    reason: 'Menunggu hasil pemantauan perangkap lalat buah.',
  });
  await officer(`/holds/${lifted.id}/lift`, {});
  await officer('/holds', {
    targetKind: 'lot',
    targetId: lotIds.manggis8,
    reason: 'Kutu putih ditemukan saat pemeriksaan. Menunggu hasil laboratorium.',
  });
  await wayan('/deletion-requests', {});
}
