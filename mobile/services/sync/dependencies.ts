import type { Entry } from '../database/outbox';

/** Whether `entry` must not be sent while `other` is still in the outbox. */
export function waitsFor(entry: Entry, other: Entry): boolean {
  const isEarlier = other.seq < entry.seq;
  if (other.recordId === entry.recordId)
    return isEarlier && !(entry.action === 'delete' && other.action === 'edit');

  // An orchard or a packing house can go only after what it holds. A lot takes its photos along.
  if (entry.action === 'delete') {
    const empties = other.action === 'delete' && other.needs.includes(entry.recordId);
    return isEarlier && empties && !other.failure && other.kind !== 'photos';
  }

  if (!entry.needs.includes(other.recordId)) return false;
  // A submit freezes its house's name, and a first lot fixes its orchard's commodity.
  const wouldFixOldValues =
    entry.action === 'submit' || other.body.commodity !== other.seen.commodity;
  return other.action === 'create' || (isEarlier && other.action === 'edit' && wouldFixOldValues);
}

/** Groups entries under the ids that `idsOf` gives, so that none is compared with all the rest. */
export function indexBy(outbox: readonly Entry[], idsOf: (entry: Entry) => string[]) {
  const index = new Map<string, Set<Entry>>();
  for (const entry of outbox)
    for (const id of idsOf(entry)) index.set(id, (index.get(id) ?? new Set<Entry>()).add(entry));
  return (id: string): Entry[] => [...(index.get(id) ?? [])];
}

export const recordsOf = (entry: Entry): string[] => [entry.recordId, ...entry.needs];

/** Gives, for any entry of this outbox, those that it waits for. */
export function blockersIn(outbox: readonly Entry[]): (entry: Entry) => Entry[] {
  const writesTo = indexBy(outbox, ({ recordId }) => [recordId]);
  const writesUnder = indexBy(outbox, ({ needs }) => needs);
  return (entry) =>
    [
      ...recordsOf(entry).flatMap(writesTo),
      ...(entry.action === 'delete' ? writesUnder(entry.recordId) : []),
    ].filter((other) => waitsFor(entry, other));
}
