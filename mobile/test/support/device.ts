import { randomBytes, randomUUID } from 'node:crypto';
import { memoryFiles } from './files';
import { memorySqlite } from './sqlite';

/** The parts of a phone that sign-in and sync use. They keep their contents across app restarts. */
export function memoryDevice() {
  const secrets = new Map();
  const watchers = new Set();
  const network = {
    inFront: true,
    isInFront: () => network.inFront,
    watch(listener) {
      watchers.add(listener);
      return () => watchers.delete(listener);
    },
    /** What NetInfo would report. It says nothing of whether requests get through. */
    report: (seemsOnline) => watchers.forEach((listener) => listener(seemsOnline)),
  };
  return {
    sqlite: memorySqlite(),
    files: memoryFiles(),
    network,
    random: { uuid: () => randomUUID(), bytes: (count) => randomBytes(count) },
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
  };
}
