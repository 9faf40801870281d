import { isRefusal } from '../api/api-error';
import type { Transaction } from '../database/database';
import {
  deleteEntriesOf,
  deleteEntry,
  findEntry,
  newEntry,
  putEntry,
  type Entry,
  type Fields,
} from '../database/outbox';
import { deleteUpload } from '../database/uploads';
import type { Failure } from '../failure';
import { takeDeletions } from './gone';
import type { Link } from './link';
import { clashingFields, differ } from './merge';
import { enqueue, rebuild, serverCopyOf, takeFromServer } from './overlay';
import { DELETED, keepReceipt, versionOf } from './receipts';
import { lostEdit } from './resend';
import { noteDeletion } from './sent-deletions';

/** The failure of an edit that waits for the user to choose between two values. */
export const EDIT_CLASH = 'edit_clash';

/** No record has this version, so a write that names it succeeds only if the server already has it. */
const ONLY_IF_REPEAT = 2 ** 31 - 1;

/** `behind`: the record has changed on the server, and the entry must wait for the next pull. */
type Outcome = 'accepted' | 'refused' | 'behind' | 'withdrawn';

/** An edit fits unless it clashes. A submit or decision fits only the record that its user saw. */
const fits = (entry: Entry, server: Fields): boolean =>
  entry.action === 'edit'
    ? clashingFields(entry, server).length === 0
    : !differ(entry.seen, server, Object.keys(entry.seen));

function bodyToSend(entry: Entry, server: Fields | null): Fields {
  if (entry.action === 'create' || entry.action === 'delete') return entry.body;
  return {
    ...entry.body,
    version: server && fits(entry, server) ? server.version : ONLY_IF_REPEAT,
  };
}

async function acceptRecord(
  tx: Transaction,
  { random }: Link,
  entry: Entry,
  record: Fields & { id: string },
) {
  const { kind, seq } = entry;
  const known = versionOf(await serverCopyOf(tx, kind, record.id));
  const isWanted = await findEntry(tx, entry);
  if (isWanted) await deleteEntry(tx, entry);
  if (versionOf(record) > known) {
    await keepReceipt(tx, record.id, versionOf(record));
    await takeFromServer(tx, kind, [record]);
  } else if (isWanted) {
    await rebuild(tx, kind, record.id);
  }
  const edit = isWanted?.isRecreate && kind !== 'photos' && lostEdit(kind, entry.effect, record);
  if (edit) await enqueue(tx, { ...newEntry(random, edit), seq });
}

async function acceptDeletion(tx: Transaction, entry: Entry): Promise<void> {
  const { kind, recordId } = entry;
  if (await serverCopyOf(tx, kind, recordId)) await keepReceipt(tx, recordId, DELETED);
  await deleteEntry(tx, entry);
  if (entry.action === 'delete') {
    await deleteEntriesOf(tx, recordId);
    await deleteUpload(tx, recordId);
    await noteDeletion(tx, entry);
  }
  await takeDeletions(tx, kind, [recordId]);
}

/** What to tell the user of a refusal. Nothing, if a pull may yet let the entry through. */
function failureFor(entry: Entry, server: Fields | null, refusal: Failure): Failure | undefined {
  if (refusal.code !== 'stale_version') return refusal;
  if (!server || fits(entry, server)) return undefined;
  return entry.action === 'edit' ? { code: EDIT_CLASH } : refusal;
}

/** Sends one entry and takes in the answer. Throws if there was none. */
export async function send(link: Link, queued: Entry): Promise<Outcome> {
  const { db, api } = link;
  const { kind, action, recordId, idempotencyKey } = queued;
  const { entry, server } = await db.writeQuietly(async (tx) => {
    const found = await findEntry(tx, queued);
    if (found && !found.isInDoubt) await putEntry(tx, { ...found, isInDoubt: true });
    return { entry: found, server: await serverCopyOf(tx, kind, recordId) };
  });
  if (!entry) return 'withdrawn';

  try {
    const body = bodyToSend(entry, server);
    const record = await api.push({ kind, action, recordId, idempotencyKey, body });
    await db.write((tx) =>
      record && !record.deletedAt
        ? acceptRecord(tx, link, entry, { ...record })
        : acceptDeletion(tx, entry),
    );
    return 'accepted';
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (action === 'delete' && error.failure.code === 'not_found' && !entry.isOfLiveRecord) {
      await db.write((tx) => acceptDeletion(tx, entry));
      return 'accepted';
    }
    const failure = failureFor(entry, server, error.failure);
    await db.write(async (tx) => {
      if (await findEntry(tx, entry)) await enqueue(tx, { ...entry, failure });
    });
    return failure ? 'refused' : 'behind';
  }
}
