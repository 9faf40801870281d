import type { User } from '@runut/domain/account/account';
import type { TokenKeeper } from '../api/api';
import { openDatabase } from '../database/database';
import type { Services } from '../services';
import type { Link } from '../sync/link';
import { createPhotoCache } from '../sync/photo-cache';
import { startSync, type Sync, type SyncStatus } from '../sync/sync';
import { takeTurns, type InTurn } from '../turns';
import { storeName, type UserIds } from './user-ids';

/** All that a signed-in user works with. */
export interface Session extends Link {
  readonly user: User;
  sync: Sync;
  /** Keeps one save from overlapping another. */
  inTurn: InTurn;
}

interface Holder {
  user(): User;
  tokens: TokenKeeper;
  onUser(user: User): Promise<void>;
  onStatus(status: SyncStatus): void;
  onRecords(): void;
}

export async function openSession(
  services: Services,
  holder: Holder,
  userIds: UserIds = [holder.user().id],
): Promise<Session> {
  const { device, connect } = services;
  const name = storeName(services, userIds);
  const link: Link = {
    userIds,
    db: await openDatabase(await device.sqlite.open(name), holder.onRecords),
    api: connect(holder.tokens),
    photoFiles: device.files.folder('documents', name),
    photoCache: createPhotoCache(device.files.folder('cache', name)),
    random: device.random,
  };
  return {
    ...link,
    get user() {
      return holder.user();
    },
    sync: await startSync(link, device.network, holder),
    inTurn: takeTurns(),
  };
}
