import { Directory, File, Paths } from 'expo-file-system';

/** Files are known by name, never by full path: on iOS the app's folder moves with each update. */
export interface FileFolder {
  has(name: string): Promise<boolean>;
  uriOf(name: string): Promise<string>;
  /** Moves a temporary file in. */
  adopt(uri: string, name: string): Promise<void>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<{ name: string; sizeBytes: number; modifiedAt: number }[]>;
  asFormPart(name: string, type: string): Promise<Blob>;
}

export interface Files {
  /** The system may empty `cache` at any time. */
  folder(area: 'documents' | 'cache', name: string): FileFolder;
  sizeOf(temporaryUri: string): Promise<number>;
  discard(temporaryUri: string): Promise<void>;
}

/** Runs a synchronous call so that its error is a rejection. */
const attempt = <Result>(call: () => Result) => Promise.resolve().then(call);

const removeFile = (file: File) =>
  attempt(() => {
    if (file.exists) file.delete();
  });

function openFolder(directory: Directory): FileFolder {
  function ready(): Directory {
    directory.create({ intermediates: true, idempotent: true });
    return directory;
  }
  const file = (name: string) => new File(directory, name);
  return {
    has: (name) => attempt(() => file(name).exists),
    uriOf: (name) => attempt(() => file(name).uri),
    adopt: async (uri, name) => new File(uri).move(new File(ready(), name), { overwrite: true }),
    write: async (name, bytes) => new File(ready(), name).write(bytes),
    remove: (name) => removeFile(file(name)),
    list: () =>
      attempt(() =>
        ready()
          .list()
          .filter((entry) => entry instanceof File)
          .map(({ name, size, lastModified }) => ({
            name,
            sizeBytes: size,
            modifiedAt: lastModified ?? 0,
          })),
      ),
    // React Native's FormData streams a part given by its URI.
    asFormPart: (name, type) =>
      attempt(() => ({ uri: file(name).uri, name, type }) as unknown as Blob),
  };
}

export const expoFiles: Files = {
  folder: (area, name) =>
    openFolder(new Directory(area === 'cache' ? Paths.cache : Paths.document, name)),
  sizeOf: (uri) => attempt(() => new File(uri).size),
  discard: (uri) => removeFile(new File(uri)),
};
