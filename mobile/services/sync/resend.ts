import type { Role } from '@runut/domain/account/account';
import { may } from '@runut/domain/account/permissions';
import { MAX_PROPOSED_SEQUENCE } from '@runut/domain/lot/lot';
import { sequenceOf } from '@runut/domain/lot/lot-code';
import type { EditableKind } from '../api/api';
import type { Reader, Transaction } from '../database/database';
import { entriesOf, newEntry, type Fields, type Step } from '../database/outbox';
import { selectUploads } from '../database/uploads';
import type { Random } from '../device/random';
import { editStep, FIELDS, parentsIn, titleOf, valuesOf } from './merge';
import { enqueue, serverCopyOf } from './overlay';
import { takeUndoneDeletions } from './sent-deletions';
import { announceStep, AS_DRAFT } from './steps';

// What a phone sends again after the server has been restored from a backup.

/**
 * The edit that brings the server's copy back to this phone's. If the server's is the later one,
 * either may be right, so the edit claims to have seen nothing: it clashes, and the user chooses.
 */
export function lostEdit(kind: EditableKind, mine: Fields, server: Fields): Step | undefined {
  const edit = editStep(kind, { ...server, id: String(server.id) }, mine);
  const isMineLater = String(mine.updatedAt) > String(server.updatedAt);
  return edit && (isMineLater ? edit : { ...edit, seen: {} });
}

/** The proposals that give an orchard and its lots their old codes back. */
const oldCodeOf = (kind: EditableKind, { shortId, lotCode }: Fields) => ({
  ...(kind === 'orchards' && { shortId }),
  ...(kind === 'lots' && {
    sequence: Math.min(sequenceOf(String(lotCode)), MAX_PROPOSED_SEQUENCE),
  }),
});

const lostCreate = (kind: EditableKind, mine: Fields): Step => ({
  kind,
  action: 'create',
  recordId: String(mine.id),
  title: titleOf(mine),
  body: { ...valuesOf(mine, ['id', ...FIELDS[kind]]), ...oldCodeOf(kind, mine) },
  effect: { ...mine, ...(kind === 'shipments' && AS_DRAFT) },
  needs: parentsIn(mine),
  // The user's other phone may get there first.
  isInDoubt: true,
  isRecreate: true,
});

async function lostRecords(db: Reader, kind: EditableKind): Promise<Step[]> {
  const rows = await db.all<{ id: string; doc: string }>(
    `SELECT id, doc FROM before_restore WHERE kind = ?
     ORDER BY length(doc ->> 'lotCode'), doc ->> 'lotCode', doc ->> 'createdAt'`,
    [kind],
  );
  const steps = [];
  for (const { id, doc } of rows) {
    if ((await entriesOf(db, id))[0]?.action === 'create') continue;
    const [mine, server] = [JSON.parse(doc) as Fields, await serverCopyOf(db, kind, id)];
    steps.push(server ? lostEdit(kind, mine, server) : lostCreate(kind, mine));
  }
  return steps.filter((step) => step !== undefined);
}

async function lostPhotos(db: Reader): Promise<Step[]> {
  const uploads = await selectUploads(
    db,
    `photo_id NOT IN (SELECT id FROM photos)
     AND photo_id NOT IN (SELECT id FROM server_copies WHERE doc IS NOT NULL)
     AND photo_id NOT IN (SELECT record_id FROM outbox WHERE entry ->> 'action' = 'create')
     AND failure ->> 'code' IS NOT 'photo_withdrawn' ORDER BY rowid`,
  );
  return uploads.map(({ photoId, lotId, stamp }) =>
    announceStep(photoId, lotId, stamp.stampedCode),
  );
}

/** Queues what the full pull did not bring, ahead of the work that was already waiting. */
export async function resendWhatWasLost(
  tx: Transaction,
  random: Random,
  role: Role,
): Promise<void> {
  const deletions = await takeUndoneDeletions(tx);
  const grown = may(role, 'grow')
    ? [await lostRecords(tx, 'orchards'), await lostRecords(tx, 'lots'), await lostPhotos(tx)]
    : [];
  const packed = may(role, 'pack')
    ? [await lostRecords(tx, 'packingHouses'), await lostRecords(tx, 'shipments')]
    : [];
  // A deleted orchard frees its GACC number, but a house is free only once its shipments have moved.
  const steps = [
    deletions.filter(({ kind }) => kind !== 'packingHouses'),
    ...grown,
    ...packed,
    deletions.filter(({ kind }) => kind === 'packingHouses'),
  ].flat();

  const head = await tx.first<{ seq: number | null }>('SELECT min(seq) AS seq FROM outbox');
  const firstSeq = Math.min(head?.seq ?? 0, 0) - steps.length;
  for (const [index, step] of steps.entries())
    await enqueue(tx, { ...newEntry(random, step), seq: firstSeq + index });
  await tx.run('DELETE FROM before_restore');
}
