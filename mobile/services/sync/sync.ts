import type { User } from '@runut/domain/account/account';
import { readPullState, type Progress } from '../database/pull-state';
import { makeAllDue, requeueInterrupted } from '../database/uploads';
import type { Network } from '../device/network';
import { toFailure, type Failure } from '../failure';
import { waitAfter } from './back-off';
import { createLane } from './lane';
import type { Link } from './link';
import { removeSpentFiles, removeStrayFiles } from './photo-files';
import { pullPage } from './pull';
import { createPush } from './push';
import { createUploader } from './upload';

const PULL_EVERY_MS = 60_000;
const SAVE_PATIENCE_MS = 4_000;
// With two, one photo fills the link while the other waits for its reply.
const UPLOADS_AT_ONCE = 2;

export interface SyncStatus {
  isSyncing: boolean;
  lastSyncedAt: string | null;
  /** Why the last try did not get through. */
  failure: Failure | null;
  /** Set during a pull of several pages. */
  progress: Progress | null;
}

export const NOT_SYNCED: SyncStatus = {
  isSyncing: false,
  lastSyncedAt: null,
  failure: null,
  progress: null,
};

export interface Sync {
  /** Pushes and pulls, and starts every waiting photo at once. Ends when the records are done. */
  now(): Promise<void>;
  /** Pushes, and unless the phone seems offline, waits a moment for the answer to one write. */
  awaitAnswer(idempotencyKey: string): Promise<void>;
  stop(): void;
}

interface Listeners {
  onStatus(status: SyncStatus): void;
  onUser(user: User): Promise<void>;
}

/** For upkeep, which a full disk must not turn into a phone that cannot open or send its work. */
const ifPossible = (upkeep: Promise<unknown>) => upkeep.catch(() => undefined);

export async function startSync(link: Link, network: Network, listeners: Listeners): Promise<Sync> {
  const { db } = link;
  const awaited = new Map<string, () => void>();
  const push = createPush(link, (entry) => awaited.get(entry.idempotencyKey)?.());
  let failure: Failure | null = null;
  let failures = 0;
  let heardAt = 0;
  let seemsOnline = true;

  async function report(isSyncing: boolean): Promise<void> {
    const { syncedAt = null, progress = null } = await readPullState(db);
    listeners.onStatus({ isSyncing, failure, progress, lastSyncedAt: syncedAt });
  }

  // Photo bytes have lanes of their own, so that no record waits behind them.
  const uploadLanes = Array.from({ length: UPLOADS_AT_ONCE }, () =>
    createLane(createUploader(link)),
  );
  const startUploads = () => uploadLanes.forEach((lane) => void lane.run());

  /** One page at a time, so that a save during a long first pull is pushed between two pages. */
  async function exchange(): Promise<{ hasMore?: boolean; fault?: unknown }> {
    const pushed = await push({ hasBeenAway: Math.abs(Date.now() - heardAt) > 2 * PULL_EVERY_MS });
    if (pushed.hasSent) startUploads();
    const page = await pullPage(link);
    heardAt = Date.now();
    startUploads();
    await listeners.onUser(page.user);
    const mayPushMore = page.hasQueuedWork || pushed.hasMore || (pushed.isBehind && page.hasNews);
    return { hasMore: page.hasMore || (mayPushMore && !pushed.fault), fault: pushed.fault };
  }

  const recordLane = createLane(async () => {
    await report(true);
    const { hasMore, fault } = await exchange().catch((error: unknown) => ({
      hasMore: false,
      fault: error,
    }));
    failure = fault ? toFailure(fault) : null;
    failures = fault ? failures + 1 : 0;
    if (fault) heardAt = 0;
    if (hasMore) return 0;
    await ifPossible(removeSpentFiles(link));
    await report(false);
    // Coming back to the front starts the next run.
    if (!network.isInFront()) return undefined;
    return fault ? Math.min(waitAfter(failures), PULL_EVERY_MS) : PULL_EVERY_MS;
  });

  async function now(): Promise<void> {
    heardAt = 0;
    await ifPossible(db.writeQuietly(makeAllDue));
    await recordLane.run();
  }

  await ifPossible(db.writeQuietly(requeueInterrupted));
  await ifPossible(removeStrayFiles(link));
  const stopWatching = network.watch((isOnline) => {
    seemsOnline = isOnline;
    // Even when it says offline: the report may be wrong, and a failed try tells the user.
    void now();
  });

  return {
    now,
    async awaitAnswer(idempotencyKey) {
      const finished = recordLane.run();
      if (!seemsOnline && heardAt === 0) return;
      // A refusal waits for the pull too, which brings its cause or shows that it has none any more.
      let timer: ReturnType<typeof setTimeout> | undefined;
      await new Promise<void>((resolve) => {
        awaited.set(idempotencyKey, resolve);
        timer = setTimeout(resolve, SAVE_PATIENCE_MS);
        void finished.then(resolve);
      });
      clearTimeout(timer);
      awaited.delete(idempotencyKey);
    },
    stop() {
      stopWatching();
      [recordLane, ...uploadLanes].forEach((lane) => lane.stop());
    },
  };
}
