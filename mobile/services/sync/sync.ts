import type { User } from '@runut/domain/account/account';
import { makeAllDue, requeueInterrupted } from '../database/uploads';
import type { Network } from '../device/network';
import { toFailure, type Failure } from '../failure';
import { waitAfter } from './back-off';
import { createLane } from './lane';
import { pullPage, readPullState, sizeOfPage } from './pull';
import { push } from './push';
import { uploadNext, type PhotoLink } from './upload';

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
  progress: { done: number; total: number } | null;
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

export async function startSync(
  link: PhotoLink,
  network: Network,
  listeners: Listeners,
): Promise<Sync> {
  await link.db.write(requeueInterrupted);
  let status = { ...NOT_SYNCED, lastSyncedAt: (await readPullState(link.db))?.syncedAt ?? null };
  let failures = 0;
  let seemsOnline = true;
  const awaited = new Map<string, () => void>();

  const report = (change: Partial<SyncStatus>) =>
    listeners.onStatus((status = { ...status, ...change }));

  // Photo bytes have lanes of their own, so that no record waits behind them.
  const uploadLanes = Array.from({ length: UPLOADS_AT_ONCE }, () =>
    createLane(() => uploadNext(link)),
  );
  const startUploads = () => uploadLanes.forEach((lane) => void lane.run());

  // One page a run, so that a save during a long first pull is pushed between two pages.
  const recordLane = createLane(async () => {
    report({ isSyncing: true });
    try {
      await push(link, (entry) => {
        awaited.get(entry.idempotencyKey)?.();
        if (entry.kind === 'photos') startUploads();
      });
      const page = await pullPage(link);
      await listeners.onUser(page.user);
      failures = 0;
      startUploads();
      if (page.hasMore) {
        const done = (status.progress?.done ?? 0) + sizeOfPage(page);
        report({
          failure: null,
          progress: { done, total: Math.max(done, page.total ?? status.progress?.total ?? 0) },
        });
        return 0;
      }
      report({ ...NOT_SYNCED, lastSyncedAt: new Date().toISOString() });
      return PULL_EVERY_MS;
    } catch (error) {
      report({ isSyncing: false, failure: toFailure(error) });
      return waitAfter((failures += 1));
    }
  });

  async function now(): Promise<void> {
    await link.db.write(makeAllDue).catch(() => undefined);
    startUploads();
    await recordLane.run();
  }

  const stopWatching = network.watch((isOnline) => {
    seemsOnline = isOnline;
    if (isOnline) void now();
  });

  return {
    now,
    async awaitAnswer(idempotencyKey) {
      const finished = recordLane.run();
      if (!seemsOnline) return;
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
