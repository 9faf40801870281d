import type { FileFolder, Files } from '@runut/mobile/services/device/files';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

/** A folder in the browser's private file system, so that photos outlive a reload. */
function openFolder(folderName: string): FileFolder {
  const folder = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, { create: true });
  const read = async (name: string) => (await (await folder()).getFileHandle(name)).getFile();
  const has = (name: string) =>
    read(name).then(
      () => true,
      () => false,
    );

  async function write(name: string, content: Blob): Promise<void> {
    const file = await (await folder()).getFileHandle(name, { create: true });
    await content.stream().pipeTo(await file.createWritable());
  }

  return {
    has,
    uriOf: async (name) => URL.createObjectURL(await read(name)),
    adopt: async (uri, name) => write(name, await blobAt(uri)),
    write: (name, bytes) => write(name, new Blob([bytes.slice()])),
    asFormPart: read,
    async remove(name) {
      if (await has(name)) await (await folder()).removeEntry(name);
    },
    async list() {
      const files = [];
      for await (const name of (await folder()).keys()) {
        const { size, lastModified } = await read(name);
        files.push({ name, sizeBytes: size, modifiedAt: lastModified });
      }
      return files;
    },
  };
}

export const browserFiles: Files = {
  folder: (area, name) => openFolder(`${area}-${name}`),
  sizeOf: async (uri) => (await blobAt(uri)).size,
  discard: (uri) => Promise.resolve(uri).then((url) => URL.revokeObjectURL(url)),
};
