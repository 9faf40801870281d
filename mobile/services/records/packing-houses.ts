import type { PackingHouse, PackingHouseFields } from '@runut/domain/packing-house/packing-house';
import { completePlace, withEdit } from '@runut/domain/place/location';
import { Problem } from '@runut/domain/problem/problem';
import { exists, findRecord } from '../database/records';
import type { Session } from '../session/session';
import { editStep } from '../sync/merge';
import { firstVersion, save } from './save';

export const addHouse = (session: Session, id: string, fields: PackingHouseFields) =>
  save(session, async (tx) => {
    if (await findRecord(tx, 'packingHouses', id)) return undefined;
    const body = { ...fields, ...completePlace(fields), id };
    const { id: adminUserId, regionCode } = session.user;
    const effect = { ...firstVersion(id), ...body, adminUserId, regionCode } satisfies PackingHouse;
    return {
      kind: 'packingHouses',
      action: 'create',
      recordId: id,
      title: body.name,
      body,
      effect,
    };
  });

export function changeHouse(
  session: Session,
  opened: PackingHouse,
  edit: Partial<PackingHouseFields>,
) {
  const step = editStep('packingHouses', opened, withEdit(opened, edit));
  return save(session, () => Promise.resolve(step));
}

export const removeHouse = (session: Session, house: PackingHouse) =>
  save(session, async (tx) => {
    if (await exists(tx, 'SELECT 1 FROM shipments WHERE packing_house_id = ?', [house.id])) {
      throw new Problem('house_has_shipments');
    }
    return { kind: 'packingHouses', action: 'delete', recordId: house.id, title: house.name };
  });
