import type { Api } from '../api/api';
import type { Database } from '../database/database';
import type { FileFolder } from '../device/files';
import type { Random } from '../device/random';
import type { PhotoCache } from './photo-cache';

/** One user's database and files, and their line to the server. */
export interface Link {
  /** More than one if the account was made again after a restore. */
  userIds: string[];
  db: Database;
  api: Api;
  /** The photos that this user took on this phone. */
  photoFiles: FileFolder;
  photoCache: PhotoCache;
  random: Random;
}
