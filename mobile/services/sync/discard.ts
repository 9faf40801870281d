import type { Transaction } from '../database/database';
import { deleteEntry, entriesOf, newEntry, putEntry, type Entry } from '../database/outbox';
import { deleteUpload } from '../database/uploads';
import type { Random } from '../device/random';
import { indexBy, recordsOf, waitsFor } from './dependencies';
import { valuesOf, withoutFields } from './merge';
import { enqueue, rebuild } from './overlay';

/**
 * An entry, and after it all that would make no sense without it. Later edits stand on their own.
 * Of an edit that moves a shipment to a discarded house, only the move goes.
 */
export function withDependents(entry: Entry, outbox: readonly Entry[]): Entry[] {
  const around = indexBy(outbox, recordsOf);
  const found = new Map([[entry.seq, entry]]);
  for (const gone of found.values()) {
    for (const other of around(gone.recordId)) {
      const standsAlone = gone.action !== 'create' && other.action === 'edit';
      if (waitsFor(other, gone) && !standsAlone) found.set(other.seq, other);
    }
  }
  return [...found.values()];
}

/** A later edit of the same field began from a value that the server will now never have. */
async function handDownWhatWasSeen(tx: Transaction, edit: Entry, fields: string[]): Promise<void> {
  let left = fields;
  for (const later of await entriesOf(tx, edit.recordId)) {
    if (later.seq <= edit.seq || later.action !== 'edit') continue;
    const shared = left.filter((field) => field in later.body);
    await putEntry(tx, { ...later, seen: { ...later.seen, ...valuesOf(edit.seen, shared) } });
    left = left.filter((field) => !shared.includes(field));
  }
}

/** Drops what `withDependents` found. The records go back to what the server has. */
export async function discard(
  tx: Transaction,
  random: Random,
  entries: readonly Entry[],
): Promise<void> {
  const unmade = new Set(
    entries.filter(({ action }) => action === 'create').map((one) => one.recordId),
  );
  for (const entry of entries) {
    const { kind, action, recordId, title, needs } = entry;
    await deleteEntry(tx, entry);
    if (action === 'edit') {
      const isOnlyMove = entry !== entries[0] && !unmade.has(recordId);
      const dropped = isOnlyMove ? ['packingHouseId'] : Object.keys(entry.body);
      const rest = withoutFields(entry, dropped);
      if (rest) await putEntry(tx, rest);
      await handDownWhatWasSeen(tx, entry, dropped);
    }
    if (action === 'create') {
      await deleteUpload(tx, recordId);
      // Left on the server, it would come back, and an announced photo would hold up a shipment.
      if (entry.isInDoubt)
        await enqueue(tx, newEntry(random, { kind, action: 'delete', recordId, title, needs }));
    }
    await rebuild(tx, kind, recordId);
  }
}
