import type { Entry } from '../database/outbox';

/** Whether `entry` must not be sent while `other` is still in the outbox. */
export function waitsFor(entry: Entry, other: Entry): boolean {
  const isEarlier = other.seq < entry.seq;
  if (other.recordId === entry.recordId) return isEarlier;
  if (entry.needs.includes(other.recordId)) {
    // A submit freezes its house's name, and a first lot fixes its orchard's commodity.
    const wouldFixOldValues = entry.action === 'submit' || 'commodity' in other.body;
    return other.action === 'create' || (isEarlier && wouldFixOldValues);
  }
  return isEarlier && entry.action === 'delete' && other.needs.includes(entry.recordId);
}

/** An entry, and all that would make no sense without it. Later edits stand on their own. */
export function withDependents(entry: Entry, outbox: readonly Entry[]): Entry[] {
  const found = new Set([entry]);
  for (const gone of found) {
    for (const other of outbox) {
      const standsAlone = gone.action !== 'create' && other.action === 'edit';
      if (waitsFor(other, gone) && !standsAlone) found.add(other);
    }
  }
  return [...found];
}
