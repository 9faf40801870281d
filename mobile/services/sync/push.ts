import { ApiError } from '../api/api-error';
import { listEntries, type Entry } from '../database/outbox';
import { readPullState } from '../database/pull-state';
import { exists } from '../database/records';
import { blockersIn } from './dependencies';
import type { Link } from './link';
import { wasRestored } from './pull';
import { send } from './send';

/** A request that has failed this often, while the server answers others, no longer stops the rest. */
const FAULTS_BEFORE_PASSING = 3;
const RESTORE_CHECK = 'restore check';
const ANNOUNCEMENTS_AT_ONCE = 4;

interface Pushed {
  /** Why something is still to be tried again. */
  fault?: unknown;
  hasSent?: boolean;
  /** An entry needs the server's newer copy of its record. */
  isBehind?: boolean;
  /** Another push, after the pull, would send more. */
  hasMore?: boolean;
}

const isAnnouncement = ({ kind, action }: Entry) => kind === 'photos' && action === 'create';

/** Each entry by itself, except that photos taken one after another share a round trip. */
function inRoundTrips(entries: Iterable<Entry>): Entry[][] {
  const trips: Entry[][] = [];
  for (const entry of entries) {
    const last = trips.at(-1);
    const joins =
      last && last.length < ANNOUNCEMENTS_AT_ONCE && [entry, ...last].every(isAnnouncement);
    if (joins) last.push(entry);
    else trips.push([entry]);
  }
  return trips;
}

/** Gives a function that sends the outbox in order. It throws when the server is out of reach. */
export function createPush(link: Link, onAccepted: (entry: Entry) => void) {
  const faults = new Map<string, number>();

  function isWorthPassing(key: string, fault: unknown): boolean {
    faults.set(key, (faults.get(key) ?? 0) + 1);
    const isOfAllRequests = !(fault instanceof ApiError) || [401, 429, 503].includes(fault.status);
    return !isOfAllRequests && (faults.get(key) ?? 0) >= FAULTS_BEFORE_PASSING;
  }

  /** After a restore a new lot would take a lost one's code, so a phone that has been away asks. */
  async function reasonToWait(): Promise<Pushed | undefined> {
    try {
      const mustPullFirst = await wasRestored(link);
      faults.delete(RESTORE_CHECK);
      return mustPullFirst ? { hasMore: true } : undefined;
    } catch (fault) {
      if (fault instanceof ApiError && fault.status === 0) throw fault;
      return isWorthPassing(RESTORE_CHECK, fault) ? undefined : { fault };
    }
  }

  return async ({ hasBeenAway }: { hasBeenAway: boolean }): Promise<Pushed> => {
    // The outbox is read only after these, so that a save costs no more in a long spell offline.
    const hasWork = await exists(link.db, 'SELECT 1 FROM outbox WHERE has_failed = 0', []);
    if (!hasWork || (await readPullState(link.db)).isRestoring) return {};
    const wait = hasBeenAway && (await reasonToWait());
    if (wait) return wait;

    const outbox = await listEntries(link.db);
    const blockersOf = blockersIn(outbox);
    const untried = new Set(outbox.filter(({ failure }) => !failure));
    const settled = new Set<Entry>();
    const isFree = (entry: Entry) => blockersOf(entry).every((other) => settled.has(other));

    let fault: unknown;
    let isBehind = false;
    /** False when the rest should wait. */
    async function tryOne(entry: Entry): Promise<boolean> {
      untried.delete(entry);
      try {
        const outcome = await send(link, entry);
        // A refused deletion holds nothing back.
        if (outcome === 'accepted' || (outcome === 'refused' && entry.action === 'delete'))
          settled.add(entry);
        if (outcome === 'accepted') onAccepted(entry);
        isBehind ||= outcome === 'behind';
        faults.delete(entry.idempotencyKey);
        return true;
      } catch (error) {
        fault = error;
        return isWorthPassing(entry.idempotencyKey, fault);
      }
    }

    for (const together of inRoundTrips(untried)) {
      const mayGoOn = await Promise.all(together.filter(isFree).map(tryOne));
      if (mayGoOn.includes(false)) break;
    }
    return { fault, isBehind, hasSent: settled.size > 0, hasMore: [...untried].some(isFree) };
  };
}
