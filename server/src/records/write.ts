import type { User } from '@runut/domain/account/account';
import { Problem } from '@runut/domain/problem/problem';
import { findByIdempotencyKey, recordAudit, type Idempotency } from '../audit/queries';
import type { Database, Queryable } from '../database/database';
import { findEvenIfDeleted, type Resource, type Stored } from './resource';

/** What a write did. A create has no `before`; `before === after` says that nothing was done. */
export interface Change<Item> {
  before?: Item;
  after: Item;
}

export interface Writer {
  db: Database;
  user: User;
  idempotency?: Idempotency;
}

export interface Written<Item> {
  record: Item;
  created: boolean;
}

interface Write<Item extends Stored> {
  resource: Resource<Item>;
  action: string;
  /** The id that a create brought with it. */
  ownId?: string;
  act(tx: Queryable): Promise<Change<Item>>;
}

/** The record that an earlier copy of this request wrote, if there was one. */
async function findRepeated<Item extends Stored>(
  { db, user, idempotency }: Writer,
  { resource, ownId }: Write<Item>,
): Promise<Item | undefined> {
  const earlier = idempotency && (await findByIdempotencyKey(db, user.id, idempotency.key));
  if (earlier && !earlier.digest.equals(idempotency.digest)) {
    throw new Problem('idempotency_key_reused');
  }
  const id = earlier?.recordId ?? ownId;
  return id === undefined ? undefined : findEvenIfDeleted(db, resource, user, id);
}

/**
 * Runs one write and its audit row in one transaction, at most once.
 *
 * A repeat is not looked for beforehand. It always fails, on a rule, on its id or at the latest on
 * its key in the audit row, and is then answered with the record. So a first try costs no look-up,
 * and copies that arrive together are settled by the database's own locks.
 */
export async function write<Item extends Stored>(
  writer: Writer,
  job: Write<Item>,
): Promise<Written<Item>> {
  const { resource, action } = job;
  try {
    return await writer.db.transaction(async (tx) => {
      const { before, after } = await job.act(tx);
      if (before !== after) {
        await recordAudit(tx, {
          actorId: writer.user.id,
          action,
          table: resource.table,
          recordId: after.id,
          before: before && resource.audited?.(before),
          after: resource.audited?.(after),
          idempotency: writer.idempotency,
        });
      }
      return { record: after, created: !before };
    });
  } catch (error) {
    const wasRefused = error instanceof Problem && error.status < 500;
    const record = wasRefused ? await findRepeated(writer, job) : undefined;
    if (!record) throw error;
    return { record, created: false };
  }
}
