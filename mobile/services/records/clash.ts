import type { Reader } from '../database/database';
import {
  deleteEntry,
  findEntry,
  entryAt,
  newEntry,
  type Entry,
  type Fields,
} from '../database/outbox';
import type { Session } from '../session/session';
import { clashingFields, groupOf, valuesOf, withEdits, withoutFields } from '../sync/merge';
import { enqueue, rebuild, serverCopyOf } from '../sync/overlay';
import { EDIT_CLASH } from '../sync/send';
import { editsBehind, gatherEdits } from './save';

/** Two edits of one record that changed the same fields. */
export interface Clash {
  entry: Entry;
  /** One for each choice to make: a place or a commodity is named by its first field. */
  fields: string[];
  mine: Fields;
  theirs: Fields;
}

export type Side = 'mine' | 'theirs';

export async function readClash(db: Reader, seq: number): Promise<Clash | null> {
  const failed = await entryAt(db, seq);
  if (failed?.failure?.code !== EDIT_CLASH) return null;
  const theirs = await serverCopyOf(db, failed.kind, failed.recordId);
  if (!theirs) return null;
  const entry = withEdits(failed, await editsBehind(db, failed));
  const fields = clashingFields(entry, theirs).filter((field) => groupOf(field)[0] === field);
  return { entry, fields, mine: { ...theirs, ...entry.effect }, theirs };
}

/** The user's value replaces only the one that they were shown. A still newer one clashes again. */
export async function resolveClash(
  { db, sync, random }: Session,
  clash: Clash,
  choices: Partial<Record<string, Side>>,
): Promise<void> {
  const chosen = (side: Side) =>
    clash.fields.filter((field) => choices[field] === side).flatMap(groupOf);
  await db.write(async (tx) => {
    const failed = await findEntry(tx, clash.entry);
    if (!failed?.failure) return;
    const edit = await gatherEdits(tx, failed);
    const seen = { ...edit.seen, ...valuesOf(clash.theirs, chosen('mine')) };
    const rest = withoutFields({ ...edit, seen }, chosen('theirs'));
    if (rest) return enqueue(tx, newEntry(random, rest));
    await deleteEntry(tx, failed);
    await rebuild(tx, failed.kind, failed.recordId);
  });
  void sync.now();
}
