import type { FeedKind } from '@runut/domain/sync/feed';
import type { Transaction } from '../database/database';
import { deleteEntriesOf } from '../database/outbox';
import { AMONG } from '../database/records';
import { deleteUpload, markWithdrawn, selectUploads } from '../database/uploads';
import { takeFromServer } from './overlay';

/** Takes in that the server has deleted some records, and what that means for photos on this phone. */
export async function takeDeletions(
  tx: Transaction,
  kind: FeedKind,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await tx.run(
    `UPDATE outbox SET entry = json_remove(entry, '$.isOfLiveRecord') WHERE record_id ${AMONG}`,
    [JSON.stringify(ids)],
  );
  await takeFromServer(tx, kind, [], ids);
  if (kind === 'photos') await markWithdrawn(tx, ids);
  if (kind !== 'lots') return;

  // Only its grower can delete a lot, and that deletes its photos wherever they are.
  for (const { photoId } of await selectUploads(tx, `lot_id ${AMONG}`, [JSON.stringify(ids)])) {
    await deleteEntriesOf(tx, photoId);
    await deleteUpload(tx, photoId);
    await takeFromServer(tx, 'photos', [], [photoId]);
  }
}
