import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Sqlite {
  open(name: string): Promise<SqliteConnection>;
}

export const expoSqlite: Sqlite = {
  async open(name) {
    // A name can be longer than a file system allows.
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, name);
    return openDatabaseAsync(`${digest.slice(0, 32)}.db`, { useNewConnection: true });
  },
};
