import type { User } from '@runut/domain/account/account';
import type { TokenKeeper } from '../api/api';
import { openDatabase } from '../database/database';
import type { FileFolder } from '../device/files';
import type { Random } from '../device/random';
import type { Services } from '../services';
import { startSync, type Sync, type SyncStatus } from '../sync/sync';
import type { PhotoLink } from '../sync/upload';

/** One signed-in user's database, files and line to the server. */
export interface Session extends PhotoLink {
  readonly user: User;
  /** Other people's photos. The system may empty it at any time. */
  photoCache: FileFolder;
  random: Random;
  sync: Sync;
}

interface Holder {
  user(): User;
  tokens: TokenKeeper;
  onUser(user: User): Promise<void>;
  onStatus(status: SyncStatus): void;
  onRecords(): void;
}

export async function openSession(
  { device, environment, connect }: Services,
  holder: Holder,
): Promise<Session> {
  // One database and folder for each server and user: nobody sees or sends another's work.
  const name = `${environment.apiUrl}-${holder.user().id}`.replace(/\W+/g, '-');
  const link = {
    db: await openDatabase(await device.sqlite.open(name), holder.onRecords),
    api: connect(holder.tokens),
    photoFiles: device.files.folder('documents', name),
  };
  return {
    ...link,
    get user() {
      return holder.user();
    },
    photoCache: device.files.folder('cache', name),
    random: device.random,
    sync: await startSync(link, device.network, holder),
  };
}
