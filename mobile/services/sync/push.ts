import type { Api } from '../api/api';
import { ApiError, isRefusal } from '../api/api-error';
import type { Database } from '../database/database';
import { deleteEntry, findEntry, listEntries, type Entry, type Fields } from '../database/outbox';
import type { Failure } from '../failure';
import { waitsFor } from './dependencies';
import { clashingFields, differ } from './merge';
import { enqueue, serverCopyOf, takeFromServer } from './overlay';

/** The failure of an edit that waits for the user to choose between two values. */
export const EDIT_CLASH = 'edit_clash';

const MERGE_TRIES = 3;

export interface Link {
  db: Database;
  api: Api;
}

/**
 * An edit has been merged with the server's copy, so it names that version. A submit may too, if
 * that copy is what the user saw. A decision only ever names the version that the officer saw.
 */
function bodyToSend({ action, body, seen }: Entry, server: Fields | null): Fields {
  if (!server) return body;
  const isAsSeen = action === 'submit' && !differ(seen, server, Object.keys(seen));
  return action === 'edit' || isAsSeen ? { ...body, version: server.version } : body;
}

/** Sends one entry, and says why if it now needs the user. Throws if it should be tried later. */
async function send({ db, api }: Link, entry: Entry): Promise<Failure | undefined> {
  const { kind, action, recordId, idempotencyKey } = entry;
  for (let tries = 1; ; tries += 1) {
    const server = await serverCopyOf(db, recordId);
    if (action === 'edit' && server && clashingFields(entry, server).length > 0)
      return { code: EDIT_CLASH };
    try {
      const record = await api.push({
        kind,
        action,
        recordId,
        idempotencyKey,
        body: bodyToSend(entry, server),
      });
      await db.write(async (tx) => {
        await deleteEntry(tx, entry);
        if (record && !record.deletedAt) await takeFromServer(tx, kind, [record]);
        else await takeFromServer(tx, kind, [], [recordId]);
      });
      return undefined;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.failure.code !== 'stale_version' || action !== 'edit' || kind === 'photos')
        return error.failure;
      if (tries === MERGE_TRIES) throw error;
      const current = await api.read(kind, recordId);
      await db.write((tx) => takeFromServer(tx, kind, [current]));
    }
  }
}

const markFailed = (db: Database, entry: Entry, failure: Failure) =>
  db.write(async (tx) => {
    if (await findEntry(tx, entry)) await enqueue(tx, { ...entry, failure });
  });

/** Sends the outbox in order. An entry that does not go through holds back only what depends on it. */
export async function push(link: Link, onAnswered: (entry: Entry) => void): Promise<void> {
  const unsent = new Set(await listEntries(link.db));
  let fault: ApiError | undefined;
  for (const entry of unsent) {
    if (entry.failure || [...unsent].some((other) => waitsFor(entry, other))) continue;
    if (!(await findEntry(link.db, entry))) continue;
    try {
      const failure = await send(link, entry);
      if (failure) await markFailed(link.db, entry, failure);
      else unsent.delete(entry);
      onAnswered(entry);
    } catch (error) {
      // A fault may be this entry's alone. Anything else would stop the rest just the same.
      if (!(error instanceof ApiError && error.failure.code === 'server_fault')) throw error;
      fault = error;
    }
  }
  if (fault) throw fault;
}
