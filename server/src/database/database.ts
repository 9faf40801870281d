import pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { fail, isDeadlock } from './errors';

/** Somewhere to run SQL: the pool, or one transaction. */
export interface Queryable {
  all<Row>(query: Sql): Promise<Row[]>;
  /** `all`, planned afresh for its values: a rare word and a common one want different indexes. */
  search<Row>(query: Sql): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | undefined>;
  /** For a statement that always yields a row. */
  one<Row>(query: Sql): Promise<Row>;
  exists(query: Sql): Promise<boolean>;
  run(query: Sql): Promise<void>;
}

export interface Database extends Queryable {
  /** Runs `work` again if PostgreSQL picks it as a deadlock's victim, so it must only do SQL. */
  transaction<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result>;
  /** For a library that brings its own SQL. */
  pool: pg.Pool;
  close(): Promise<void>;
}

const DEADLOCK_TRIES = 4;

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  // Without these, a query to a machine that lost power would wait for ever.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

// A named statement is parsed once a connection. Values never reach the text, so the set is finite.
const statementNames = new Map<string, string>();

function nameOf(text: string): string {
  const name = statementNames.get(text) ?? `runut_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function queryable(client: pg.Pool | pg.PoolClient): Queryable {
  const rowsOf = <Row>(query: pg.QueryConfig) =>
    client.query(query).then(({ rows }) => rows as Row[], fail);
  const all = <Row>({ text, values }: Sql) => rowsOf<Row>({ name: nameOf(text), text, values });
  return {
    all,
    search: ({ text, values }) => rowsOf({ text, values }),
    first: async <Row>(query: Sql) => (await all<Row>(query))[0],
    exists: async (query) => (await all(query)).length > 0,
    async run(query) {
      await all(query);
    },
    async one<Row>(query: Sql) {
      const [row] = await all<Row>(query);
      if (row === undefined) throw new Error(`No row from: ${query.text}`);
      return row;
    },
  };
}

export function openDatabase(connectionString: string, max?: number): Database {
  const pool = new pg.Pool({ ...CONNECTION_OPTIONS, connectionString, max, types });
  // A cut connection fails its query and leaves the pool. Unheard, its event would end the process.
  const heard = () => undefined;
  pool.on('error', heard).on('connect', (client) => client.on('error', heard));

  async function attempt<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result> {
    const client = await pool.connect().catch(fail);
    let broken = false;
    try {
      await client.query('BEGIN');
      const result = await work(queryable(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (broken = true));
      return fail(error);
    } finally {
      client.release(broken);
    }
  }

  return {
    ...queryable(pool),
    async transaction(work) {
      for (let tries = 1; ; tries += 1) {
        try {
          return await attempt(work);
        } catch (error) {
          if (!isDeadlock(error) || tries === DEADLOCK_TRIES) throw error;
        }
      }
    },
    pool,
    close: () => pool.end(),
  };
}
