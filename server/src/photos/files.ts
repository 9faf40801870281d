import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';

// The only module that knows where a photo's bytes are kept.

export const storeFile = (tx: Queryable, storageKey: string, bytes: Buffer) =>
  tx.run(sql`INSERT INTO photo_files (storage_key, bytes) VALUES (${storageKey}, ${bytes})`);

export async function readFile(db: Queryable, storageKey: string): Promise<Buffer> {
  const { bytes } = await db.one<{ bytes: Buffer }>(
    sql`SELECT bytes FROM photo_files WHERE storage_key = ${storageKey}`,
  );
  return bytes;
}

export const removeFiles = (tx: Queryable, storageKeys: string[]) =>
  tx.run(sql`DELETE FROM photo_files WHERE storage_key = ANY(${storageKeys})`);
