import { Problem } from '@runut/domain/problem/problem';
import type { Versioned } from '@runut/domain/record';
import type { FeedKind } from '@runut/domain/sync/feed';
import { ApiError } from '../api/api-error';
import type { Reader, Transaction } from '../database/database';
import {
  deleteEntry,
  entriesOf,
  findEntry,
  listEntries,
  newEntry,
  type Entry,
  type NewEntry,
  type Step,
} from '../database/outbox';
import { findRecord } from '../database/records';
import type { Random } from '../device/random';
import type { Session } from '../session/session';
import { discard, withDependents } from '../sync/discard';
import { withEdits } from '../sync/merge';
import { enqueue, serverCopyOf } from '../sync/overlay';
import { EDIT_CLASH } from '../sync/send';

export async function requireRecord<Kind extends FeedKind>(db: Reader, kind: Kind, id: string) {
  const record = await findRecord(db, kind, id);
  if (!record) throw new Problem('not_found');
  return record;
}

export function firstVersion(id: string): Versioned {
  const now = new Date().toISOString();
  return { id, version: 1, createdAt: now, updatedAt: now, deletedAt: null };
}

export const editsBehind = async (db: Reader, { recordId, seq }: Entry) =>
  (await entriesOf(db, recordId)).filter((later) => later.seq > seq && later.action === 'edit');

/** Makes a refused create or edit one with the edits that it holds back, which may have cured it. */
export async function gatherEdits(tx: Transaction, failed: Entry): Promise<Entry> {
  const edits = await editsBehind(tx, failed);
  for (const edit of edits) await deleteEntry(tx, edit);
  return withEdits(failed, edits);
}

const isCorrectable = ({ action }: Entry) => action === 'create' || action === 'edit';

/** Deletes a record by never sending it, unless it may be on the server or other work rests on it. */
async function unmake(tx: Transaction, random: Random, create: Entry): Promise<boolean> {
  if (create.isInDoubt && !create.failure) return false;
  const going = withDependents(create, await listEntries(tx));
  const isAlone = going.every(
    ({ recordId, kind }) => recordId === create.recordId || kind === 'photos',
  );
  if (isAlone) await discard(tx, random, going);
  return isAlone;
}

/** Queues an entry. Returns false when it corrects earlier work, which a refusal must not undo. */
async function queue(tx: Transaction, random: Random, entry: NewEntry): Promise<boolean> {
  // A refused deletion, submit or decision did not happen, and the user has now moved on from it.
  const earlier = await entriesOf(tx, entry.recordId);
  await discard(
    tx,
    random,
    earlier.filter((one) => one.failure && !isCorrectable(one)),
  );

  const first = earlier.find(isCorrectable);
  if (entry.action === 'edit' && first?.failure) {
    await enqueue(tx, newEntry(random, withEdits(await gatherEdits(tx, first), [entry])));
    return false;
  }
  const isUnmade =
    entry.action === 'delete' && first?.action === 'create' && (await unmake(tx, random, first));
  if (!isUnmade) await enqueue(tx, entry);
  return true;
}

/** Gives the server's refusal of an entry, if there was one, and can take the entry back. */
async function refusalOf(tx: Transaction, random: Random, entry: NewEntry, canTakeBack: boolean) {
  const answered = await findEntry(tx, entry);
  if (!answered?.failure || answered.failure.code === EDIT_CLASH) return undefined;
  const isAlone = withDependents(answered, await listEntries(tx)).length === 1;
  // Not as in doubt, which would delete the id that the form is about to use again.
  if (canTakeBack && isAlone) await discard(tx, random, [{ ...answered, isInDoubt: false }]);
  return answered.failure;
}

/**
 * Saves a step and its outbox entry in one transaction, then waits a moment for the server. If it
 * refuses in that time, the step is taken back and the refusal thrown, for the form to show. Saves
 * take turns, so a second tap cannot report success for a first that is about to be taken back.
 */
export const save = (
  { db, sync, random, inTurn }: Session,
  plan: (tx: Transaction) => Promise<Step | undefined>,
): Promise<void> =>
  inTurn(async () => {
    const queued = await db.write(async (tx) => {
      const step = await plan(tx);
      if (!step) return undefined;
      if (step.action === 'edit') await requireRecord(tx, step.kind, step.recordId);
      if (step.action === 'delete' && !(await findRecord(tx, step.kind, step.recordId)))
        return undefined;
      const entry = newEntry(random, step);
      if (step.action === 'delete')
        entry.isOfLiveRecord = (await serverCopyOf(tx, step.kind, step.recordId)) !== null;
      return { entry, canTakeBack: await queue(tx, random, entry) };
    });
    if (!queued) return;

    await sync.awaitAnswer(queued.entry.idempotencyKey);
    // The step is saved by now, even if the session has ended or the disk has filled up meanwhile.
    const refusal = await db
      .write((tx) => refusalOf(tx, random, queued.entry, queued.canTakeBack))
      .catch(() => undefined);
    if (refusal) throw new ApiError(refusal, 422);
  });
