import { Problem } from '@runut/domain/problem/problem';
import type { Versioned } from '@runut/domain/record';
import type { FeedKind } from '@runut/domain/sync/feed';
import type { EditableKind } from '../api/api';
import { ApiError } from '../api/api-error';
import type { Reader, Transaction } from '../database/database';
import { deleteEntry, entriesOf, findEntry, type NewEntry } from '../database/outbox';
import { findRecord } from '../database/records';
import type { Session } from '../session/session';
import { changedFields, only } from '../sync/merge';
import { enqueue } from '../sync/overlay';
import { EDIT_CLASH } from '../sync/push';
import { discard } from '../sync/queue';

export type Step = Pick<NewEntry, 'kind' | 'action' | 'recordId' | 'title'> &
  Partial<Pick<NewEntry, 'body' | 'effect' | 'seen' | 'needs'>>;

export async function requireRecord<Kind extends FeedKind>(db: Reader, kind: Kind, id: string) {
  const record = await findRecord(db, kind, id);
  if (!record) throw new Problem('not_found');
  return record;
}

export function firstVersion(id: string): Versioned {
  const now = new Date().toISOString();
  return { id, version: 1, createdAt: now, updatedAt: now, deletedAt: null };
}

/**
 * An edit of only what the user changed since the form `opened`, so that whatever else changed
 * meanwhile survives. `fields` names what the server takes; the rest of `edited` is derived.
 */
export function editStep<Item extends Versioned>(
  kind: EditableKind,
  { opened, edited, fields }: { opened: Item; edited: Item; fields: readonly string[] },
  more: Pick<Step, 'title' | 'needs'>,
): Step | undefined {
  const [before, after] = [{ ...(opened as object) }, { ...(edited as object) }];
  const changed = changedFields(before, after);
  const sent = changed.filter((field) => fields.includes(field));
  if (sent.length === 0) return undefined;
  return {
    ...more,
    kind,
    action: 'edit',
    recordId: opened.id,
    body: only(after, sent),
    seen: only(before, sent),
    effect: only(after, changed),
  };
}

/** Queues an entry. Returns false when it corrects earlier work, which a refusal must not undo. */
async function queue(tx: Transaction, entry: NewEntry): Promise<boolean> {
  const [failed, ...heldBack] = await entriesOf(tx, entry.recordId);
  if (!failed?.failure) {
    await enqueue(tx, entry);
    return true;
  }

  const isCorrectable = failed.action === 'create' || failed.action === 'edit';
  if (entry.action === 'edit' && isCorrectable) {
    // The refused write and the edits behind it become one, in its old place in the queue.
    const edits = heldBack.filter(({ action }) => action === 'edit');
    for (const edit of edits) await deleteEntry(tx, edit);
    const corrected = [...edits, entry].reduce<NewEntry>(
      (sum, edit) => ({
        ...edit,
        action: sum.action,
        body: { ...sum.body, ...edit.body },
        effect: { ...sum.effect, ...edit.effect },
        seen: { ...edit.seen, ...sum.seen },
      }),
      failed,
    );
    await enqueue(tx, { ...corrected, seq: failed.seq });
    return false;
  }

  if (entry.action === 'delete' || !isCorrectable) await discard(tx, failed);
  const neverReachedServer = entry.action === 'delete' && failed.action === 'create';
  if (!neverReachedServer) await enqueue(tx, entry);
  return true;
}

/**
 * Saves a step and its outbox entry in one transaction, then waits a moment for the server. If it
 * refuses in that time, the step is taken back and the refusal thrown, for the form to show.
 */
export async function save(
  { db, sync, random }: Session,
  plan: (tx: Transaction) => Promise<Step | undefined>,
): Promise<void> {
  const queued = await db.write(async (tx) => {
    const step = await plan(tx);
    if (!step) return undefined;
    const stamp = { idempotencyKey: random.uuid(), queuedAt: new Date().toISOString() };
    const entry: NewEntry = { body: {}, effect: {}, seen: {}, needs: [], ...step, ...stamp };
    return { entry, canTakeBack: await queue(tx, entry) };
  });
  if (!queued) return;

  await sync.awaitAnswer(queued.entry.idempotencyKey);
  const answered = await findEntry(db, queued.entry);
  if (!answered?.failure || answered.failure.code === EDIT_CLASH) return;
  if (queued.canTakeBack) await db.write((tx) => discard(tx, answered));
  throw new ApiError(answered.failure, 422);
}
