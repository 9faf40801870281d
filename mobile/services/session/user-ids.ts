import type { SignedIn } from '@runut/domain/account/account';
import { openDatabase } from '../database/database';
import type { Services } from '../services';
import { wasRestored } from '../sync/pull';

/** The ids that one account has had, oldest first. */
export type UserIds = [string, ...string[]];

/** One database and folder for each server and user: nobody sees or sends another's work. */
export const storeName = ({ environment }: Services, [firstId]: UserIds): string =>
  `${environment.apiUrl}-${firstId}`.replace(/\W+/g, '-');

// A secure store's keys take only letters, digits and `._-`.
const keyFor = (text: string) => text.replace(/[^A-Za-z0-9]/g, (sign) => `_${sign.charCodeAt(0)}.`);

async function wasLostInRestore(services: Services, ids: UserIds, signedIn: SignedIn) {
  const db = await openDatabase(
    await services.device.sqlite.open(storeName(services, ids)),
    () => undefined,
  );
  const api = services.connect({
    current: () => signedIn,
    replace: () => Promise.resolve(),
    expire: () => undefined,
  });
  return wasRestored({ db, api }).finally(db.close);
}

/**
 * An account that a restore took away has a new id when it is made again, and goes on with its old
 * work. Without a restore, the same email under another id is another person.
 */
export async function recogniseUser(services: Services, signedIn: SignedIn): Promise<UserIds> {
  const { secrets } = services.device;
  const { id, email } = signedIn.user;
  const key = keyFor(`ids ${services.environment.apiUrl} ${email}`);
  const known = JSON.parse((await secrets.get(key)) ?? 'null') as UserIds | null;
  if (known?.includes(id)) return known;
  const ids: UserIds =
    known && (await wasLostInRestore(services, known, signedIn)) ? [...known, id] : [id];
  await secrets.set(key, JSON.stringify(ids));
  return ids;
}
