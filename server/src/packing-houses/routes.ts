import { randomUUID } from 'node:crypto';
import { packingHouseCreate, packingHousePatch } from '@runut/domain/packing-house/packing-house';
import { completePlace, withEdit } from '@runut/domain/place/location';
import { Problem } from '@runut/domain/problem/problem';
import { assertNotHeld } from '../holds/queries';
import { recordRoutes } from '../http/record-routes';
import { packingHouseReply } from '../openapi/records';
import { pageQuery } from '../records/cursor';
import { softDelete } from '../records/resource';
import {
  hasShipments,
  idsRegisteredAs,
  insertHouse,
  packingHouses,
  resendWhatShowsHouse,
  updateHouse,
} from './queries';

export const packingHouseRoutes = recordRoutes({
  path: '/packing-houses',
  noun: 'packing house',
  resource: packingHouses,
  reply: packingHouseReply,
  writers: 'pack',
  schemas: { create: packingHouseCreate, patch: packingHousePatch, list: pageQuery },
  async create(tx, user, { id = randomUUID(), ...fields }) {
    // A second record under a held house's number would ship free of the hold.
    await assertNotHeld(tx, await idsRegisteredAs(tx, fields.regNo));
    return insertHouse(tx, {
      ...fields,
      ...completePlace(fields),
      id,
      adminUserId: user.id,
      regionCode: user.regionCode,
    });
  },
  async edit(tx, house, edit) {
    if (edit.regNo && edit.regNo !== house.regNo) {
      await assertNotHeld(tx, [house.id, ...(await idsRegisteredAs(tx, edit.regNo))]);
    }
    await resendWhatShowsHouse(tx, house.id);
    return updateHouse(tx, withEdit(house, edit));
  },
  async remove(tx, house) {
    if (await hasShipments(tx, house.id)) throw new Problem('house_has_shipments');
    await assertNotHeld(tx, [house.id]);
    return softDelete(tx, packingHouses, house);
  },
});
