import type { EditableKind } from '../api/api';
import type { Transaction } from '../database/database';
import { listEntries } from '../database/outbox';
import { readPullState, writePullState } from '../database/pull-state';
import { TABLES } from '../database/records';
import { requeueForbidden } from '../database/uploads';
import { rebuild } from './overlay';

/** Which records are the user's own. `?1` lists the user's ids. */
const OWN: Record<EditableKind, string> = {
  orchards: `doc ->> 'ownerUserId' IN (SELECT value FROM json_each(?1))`,
  lots: `doc ->> 'createdBy' IN (SELECT value FROM json_each(?1))`,
  packingHouses: `doc ->> 'adminUserId' IN (SELECT value FROM json_each(?1))`,
  shipments: `doc ->> 'packingHouseId' IN (SELECT id FROM before_restore)`,
};

async function setOwnRecordsAside(tx: Transaction, userIds: string[]): Promise<void> {
  for (const [kind, isOwn] of Object.entries(OWN)) {
    await tx.run(
      `INSERT OR IGNORE INTO before_restore SELECT id, ?2, doc FROM (
         SELECT id, doc FROM ${TABLES[kind as EditableKind]} WHERE sync_state = 'synced'
         UNION ALL
         SELECT id, doc FROM server_copies
         WHERE id IN (SELECT record_id FROM outbox WHERE entry ->> 'kind' = ?2))
       WHERE ${isOwn}`,
      [JSON.stringify(userIds), kind],
    );
  }
}

/** Forgets all that came from the server, ahead of a full pull. Unsent work stays. */
export async function startOver(
  tx: Transaction,
  userIds: string[],
  cause: 'access' | 'restored',
): Promise<void> {
  if (cause === 'restored') await setOwnRecordsAside(tx, userIds);
  for (const table of [...Object.values(TABLES), 'receipts']) await tx.run(`DELETE FROM ${table}`);
  await tx.run('UPDATE server_copies SET doc = NULL');
  for (const { kind, recordId } of await listEntries(tx)) await rebuild(tx, kind, recordId);
  await requeueForbidden(tx);
  const { isRestoring } = await readPullState(tx);
  await writePullState(tx, { isRestoring: cause === 'restored' || isRestoring });
}
