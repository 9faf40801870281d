import initSqlJs from 'sql.js';

/** Real SQLite, in memory. A database outlives its connections, as a file would. */
export function memorySqlite() {
  const databases = new Map();
  return {
    async open(name) {
      const { Database } = await initSqlJs();
      if (!databases.has(name)) databases.set(name, new Database());
      const database = databases.get(name);
      // A transaction that a killed app left open is undone, as it is when a file is opened again.
      database.exec('SAVEPOINT opening; ROLLBACK');

      let isClosed = false;
      async function all(sql, values) {
        if (isClosed) throw new Error('The database is closed');
        const [{ columns, values: rows } = { columns: [], values: [] }] = database.exec(
          sql,
          values,
        );
        return rows.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
      }
      return {
        execAsync: all,
        runAsync: all,
        getAllAsync: all,
        closeAsync: async () => void (isClosed = true),
      };
    },
    erase: () => databases.forEach((database) => database.close()),
  };
}
