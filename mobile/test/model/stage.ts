import { startSession } from '@runut/server/auth/service';
import { clientOf } from '@runut/server/test/client';
import { addHouse, addLot, addOrchard, addShipment } from '@runut/server/test/records';
import { sampleJpeg } from '@runut/server/test/samples';
import { backUp } from '../support/backup';
import { startWiredServer } from '../support/wired-server';
import { readAudit } from './checks';

/** The real server with a little of everything, to which each schedule goes back before it starts. */
export async function setStage() {
  const server = await startWiredServer();
  const team = { ...(await server.team()), neighbour: await server.as('operator') };
  const onlooker = await server.as('officer');
  const orchard = await addOrchard(team.grower, { gaccRegNo: 'SHARED-0' });
  const house = await addHouse(team.packer);
  const lot = () => addLot(team.grower, { orchardId: orchard.id, harvestDate: '2026-09-15' });
  const [shipped, spare] = [await lot(), await lot()];
  const shipment = (status) =>
    addShipment(team, status, { packingHouseId: house.id, lotIds: [shipped.id] });
  const records = [
    orchard,
    house,
    shipped,
    spare,
    await shipment('draft'),
    await shipment('submitted'),
    await shipment('submitted'),
  ];
  // A long run outlasts an access token.
  await server.query(`UPDATE tokens SET expires_at = now() + interval '1 day'`);

  return {
    server,
    team,
    ids: records.map(({ id }) => id),
    jpeg: await sampleJpeg(),
    firstAuditRow: (await readAudit(server)).at(-1).number,
    reset: (await backUp(server)).restoreDump,
    async clientOf({ user }) {
      const { accessToken } = await server.db.transaction((tx) => startSession(tx, user));
      return clientOf(server.url, accessToken);
    },
    async findingsOf(shipmentId) {
      const { body } = await onlooker.get(`/shipments/${shipmentId}/findings`);
      return (body.items ?? []).map(({ key }) => key);
    },
  };
}
