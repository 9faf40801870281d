import type { PhotoSize } from '../api/api';
import type { FileFolder } from '../device/files';
import { takeTurns } from '../turns';

const MAX_BYTES = 50_000_000;

const nameOf = (id: string, size: PhotoSize) => `${size}-${id}.jpg`;

export type PhotoCache = ReturnType<typeof createPhotoCache>;

/** Photos fetched from the server. The oldest make room, and the system may remove any of them. */
export function createPhotoCache(folder: FileFolder) {
  const inTurn = takeTurns();
  /** Each file's size, oldest first. Listing a folder is slow on a phone, so it is done once. */
  const sizes = new Map<string, number>();
  let isListed = false;
  let total = 0;

  function count(name: string, sizeBytes: number): void {
    sizes.set(name, sizeBytes);
    total += sizeBytes;
  }

  async function remove(name: string): Promise<void> {
    const sizeBytes = sizes.get(name);
    if (sizeBytes === undefined) return;
    await folder.remove(name);
    sizes.delete(name);
    total -= sizeBytes;
  }

  const change = (work: () => Promise<void>) =>
    inTurn(async () => {
      if (!isListed) {
        const files = (await folder.list()).sort((a, b) => a.modifiedAt - b.modifiedAt);
        for (const { name, sizeBytes } of files) count(name, sizeBytes);
        isListed = true;
      }
      await work();
    });

  const add = (name: string, bytes: Uint8Array) =>
    change(async () => {
      await remove(name);
      for (const oldest of sizes.keys()) {
        if (total + bytes.length <= MAX_BYTES) break;
        await remove(oldest);
      }
      count(name, bytes.length);
      await folder.write(name, bytes).catch(async (error: unknown) => {
        // Half a file would be shown as the photo from then on.
        await remove(name);
        throw error;
      });
    });

  return {
    async uriOf(id: string, size: PhotoSize, download: () => Promise<Uint8Array>) {
      const name = nameOf(id, size);
      if (!(await folder.has(name))) await add(name, await download());
      return folder.uriOf(name);
    },
    forget: (ids: readonly string[]) =>
      change(async () => {
        for (const id of ids) {
          await remove(nameOf(id, 'thumbnail'));
          await remove(nameOf(id, 'full'));
        }
      }),
    empty: () =>
      change(async () => {
        for (const name of sizes.keys()) await remove(name);
      }),
  };
}
