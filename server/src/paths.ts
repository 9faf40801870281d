import { fileURLToPath } from 'node:url';

/** A path in the server's folder. This file and the built bundle both lie one level below it. */
export const serverPath = (relative: string): string =>
  fileURLToPath(new URL(`../${relative}`, import.meta.url));
