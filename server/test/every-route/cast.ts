import { randomUUID } from 'node:crypto';
import { addHouse, addLot, addOrchard, addPhoto, addShipment } from '../records';

// "other" is someone else in the owners' region, and "far" is someone in another region.
export const GROWERS = ['grower', 'otherGrower', 'farGrower'];
export const PACKERS = ['packer', 'otherPacker', 'farPacker'];
export const OFFICERS = ['officer', 'otherOfficer', 'farOfficer'];
export const SIGNED_IN = [...GROWERS, ...PACKERS, ...OFFICERS, 'sysadmin'];
export const EVERYONE = [...SIGNED_IN, 'stranger'];

/** Every kind of caller, and ways to make the records of `grower`, `packer` and `officer`. */
export async function gatherCast(server) {
  const callers = { stranger: server.stranger, sysadmin: await server.as('sysadmin') };
  const roles = { operator: GROWERS, packhouse_admin: PACKERS, officer: OFFICERS };
  for (const [role, names] of Object.entries(roles)) {
    for (const name of names)
      callers[name] = await server.as(role, name.startsWith('far') ? 'BA' : 'ST');
  }

  const { grower, packer, officer } = callers;
  const make = {
    /** Someone of the caller's role and region, whose session a test may end. */
    double: ({ user }) => server.as(user?.role ?? 'operator', user?.regionCode),
    orchard: () => addOrchard(grower),
    lot: () => addLot(grower),
    photo: async () => addPhoto(grower, (await make.lot()).id),
    expectedPhoto: async () =>
      grower.must('POST', `/lots/${(await make.lot()).id}/expected-photos`, { id: randomUUID() }),
    house: () => addHouse(packer),
    shipment: (status = 'draft') => addShipment(callers, status),
    holdTarget: async () => ({ targetKind: 'lot', targetId: (await make.lot()).id }),
    hold: async () =>
      officer.must('POST', '/holds', { ...(await make.holdTarget()), reason: 'Fruit fly' }),
    deletionRequest: () => grower.must('POST', '/deletion-requests'),
  };
  return { callers, make };
}
