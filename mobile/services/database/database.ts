import { Problem } from '@runut/domain/problem/problem';
import type { SqliteConnection, SqlValue } from '../device/sqlite';
import { takeTurns } from '../turns';
import { MIGRATIONS } from './migrations';

export interface Reader {
  all<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, values?: SqlValue[]): Promise<Row | undefined>;
}

export interface Transaction extends Reader {
  run(sql: string, values?: SqlValue[]): Promise<void>;
}

export interface Database extends Reader {
  /** Inside `work`, use only `tx`: a call on the database itself would wait for `work` to end. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** For bookkeeping that no screen shows. */
  writeQuietly: Database['write'];
  /** Lets what has been asked for finish. Any later call is refused. */
  close(): Promise<void>;
}

/** Migrates a connection and serialises its use. `onWrite` is called after each commit. */
export async function openDatabase(
  connection: SqliteConnection,
  onWrite: () => void,
): Promise<Database> {
  // SQLite has one transaction a connection, and a stray statement would join the open one.
  const takeTurn = takeTurns();
  let isClosed = false;
  const inTurn = <Result>(work: () => Promise<Result>) =>
    isClosed ? Promise.reject(new Problem('signed_out')) : takeTurn(work);

  const tx: Transaction = {
    all: (sql, values = []) => connection.getAllAsync(sql, values),
    first: async <Row>(sql: string, values?: SqlValue[]) => (await tx.all<Row>(sql, values))[0],
    async run(sql, values = []) {
      await connection.runAsync(sql, values);
    },
  };

  async function transaction<Result>(work: (tx: Transaction) => Promise<Result>) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await work(tx);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // A full disk has already rolled back, and that error is the one to report.
      await connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  // A commit outlasts a dead battery, and what leaves the phone is not left behind in free pages.
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON',
  );
  const applied = (await tx.first<{ user_version: number }>('PRAGMA user_version'))?.user_version;
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (applied ?? 0)) continue;
    await transaction(() =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }

  return {
    all: (sql, values) => inTurn(() => tx.all(sql, values)),
    first: (sql, values) => inTurn(() => tx.first(sql, values)),
    async write(work) {
      const result = await inTurn(() => transaction(work));
      onWrite();
      return result;
    },
    writeQuietly: (work) => inTurn(() => transaction(work)),
    close() {
      isClosed = true;
      return takeTurn(() => connection.closeAsync());
    },
  };
}
