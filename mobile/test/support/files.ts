/** A phone's files, in memory. Tests may fill the disk, empty the cache and move the app's folder. */
export function memoryFiles() {
  const folders = new Map();
  const temporary = new Map();

  const files = {
    isFull: false,
    root: 'file:///app-1',
    /** Gives the URI of a new temporary file. */
    stage(bytes) {
      const uri = `file:///tmp/${Math.random()}`;
      temporary.set(uri, bytes);
      return uri;
    },
    emptyCache() {
      temporary.clear();
      for (const [path, folder] of folders) if (path.startsWith('cache/')) folder.clear();
    },
    sizeOf: async (uri) => temporary.get(uri).length,
    discard: async (uri) => void temporary.delete(uri),

    folder(area, folderName) {
      const path = `${area}/${folderName}`;
      if (!folders.has(path)) folders.set(path, new Map());
      const folder = folders.get(path);
      async function write(name, bytes) {
        if (files.isFull) throw new Error('ENOSPC: No space left on device');
        folder.set(name, { name, bytes, sizeBytes: bytes.length, modifiedAt: Date.now() });
      }
      return {
        write,
        has: async (name) => folder.has(name),
        uriOf: async (name) => `${files.root}/${path}/${name}`,
        async adopt(uri, name) {
          await write(name, temporary.get(uri));
          temporary.delete(uri);
        },
        remove: async (name) => void folder.delete(name),
        list: async () => [...folder.values()],
        asFormPart: async (name, type) => new File([folder.get(name).bytes], name, { type }),
      };
    },
  };
  return files;
}
