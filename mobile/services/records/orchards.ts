import {
  editOrchard,
  settleOrchard,
  type Orchard,
  type OrchardFields,
} from '@runut/domain/orchard/orchard';
import { Problem } from '@runut/domain/problem/problem';
import { ORCHARD_SHORT_ID_LENGTH, shortIdFrom } from '@runut/domain/short-id';
import type { Reader } from '../database/database';
import { exists, findRecord } from '../database/records';
import type { Session } from '../session/session';
import { editStep } from '../sync/merge';
import { firstVersion, save } from './save';

const hasLots = (db: Reader, id: string) =>
  exists(db, 'SELECT 1 FROM lots WHERE orchard_id = ?', [id]);

/** Catches a number that one of the user's own orchards holds. The server knows all the others. */
async function assertGaccFree(db: Reader, { id, gaccRegNo }: Orchard): Promise<void> {
  if (
    await exists(db, 'SELECT 1 FROM orchards WHERE gacc_reg_no = ? AND id <> ?', [gaccRegNo, id])
  ) {
    throw Problem.at('gaccRegNo', 'duplicate_gacc');
  }
}

/** A form picks its `id` once, so that a second tap on Save adds nothing. */
export const addOrchard = (session: Session, id: string, fields: OrchardFields) =>
  save(session, async (tx) => {
    if (await findRecord(tx, 'orchards', id)) return undefined;
    const shortId = shortIdFrom(session.random.bytes(ORCHARD_SHORT_ID_LENGTH));
    const body = { ...settleOrchard(fields), id, shortId };
    const { id: ownerUserId, regionCode } = session.user;
    const effect = { ...firstVersion(id), ...body, ownerUserId, regionCode };
    await assertGaccFree(tx, effect);
    return { kind: 'orchards', action: 'create', recordId: id, title: body.name, body, effect };
  });

export const changeOrchard = (session: Session, opened: Orchard, edit: Partial<OrchardFields>) =>
  save(session, async (tx) => {
    const edited = editOrchard(opened, edit, { hasLots: await hasLots(tx, opened.id) });
    if (edited.gaccRegNo !== opened.gaccRegNo) await assertGaccFree(tx, edited);
    return editStep('orchards', opened, edited);
  });

export const removeOrchard = (session: Session, orchard: Orchard) =>
  save(session, async (tx) => {
    if (await hasLots(tx, orchard.id)) throw new Problem('orchard_has_lots');
    return { kind: 'orchards', action: 'delete', recordId: orchard.id, title: orchard.name };
  });
