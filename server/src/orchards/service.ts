import { randomBytes, randomUUID } from 'node:crypto';
import type { User } from '@runut/domain/account/account';
import {
  editOrchard,
  settleOrchard,
  type Orchard,
  type OrchardCreate,
  type OrchardFields,
} from '@runut/domain/orchard/orchard';
import { Problem } from '@runut/domain/problem/problem';
import { ORCHARD_SHORT_ID_LENGTH, shortIdFrom } from '@runut/domain/short-id';
import type { Queryable } from '../database/database';
import { assertNotHeld } from '../holds/queries';
import { softDelete } from '../records/resource';
import { hasLots, insertOrchard, orchards, resendWhatShowsOrchard, updateOrchard } from './queries';

const SHOWN_ON_LOTS = ['name', 'gaccRegNo', 'commodityOther'] as const;

export async function createOrchard(
  tx: Queryable,
  owner: Pick<User, 'id' | 'regionCode'>,
  { id = randomUUID(), shortId, ...fields }: OrchardCreate,
): Promise<Orchard> {
  const orchard = await insertOrchard(tx, {
    ...settleOrchard(fields),
    id,
    ownerUserId: owner.id,
    regionCode: owner.regionCode,
    shortId: shortId ?? shortIdFrom(randomBytes(ORCHARD_SHORT_ID_LENGTH)),
  });
  return orchard ?? createOrchard(tx, owner, { ...fields, id });
}

export async function changeOrchard(
  tx: Queryable,
  orchard: Orchard,
  edit: Partial<OrchardFields>,
): Promise<Orchard> {
  const edited = editOrchard(orchard, edit, { hasLots: await hasLots(tx, orchard.id) });
  // A number that a held orchard gave up could be registered again, free of the hold.
  if (edited.gaccRegNo !== orchard.gaccRegNo) await assertNotHeld(tx, [orchard.id]);
  if (SHOWN_ON_LOTS.some((field) => edited[field] !== orchard[field])) {
    await resendWhatShowsOrchard(tx, orchard.id);
  }
  return updateOrchard(tx, edited);
}

export async function removeOrchard(tx: Queryable, orchard: Orchard): Promise<Orchard> {
  if (await hasLots(tx, orchard.id)) throw new Problem('orchard_has_lots');
  await assertNotHeld(tx, [orchard.id]);
  return softDelete(tx, orchards, orchard);
}
