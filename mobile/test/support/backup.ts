/** Copies every row of the server's database, and gives the ways of going back to that copy. */
export async function backUp({ query }) {
  const listed = await query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const tables = listed.map(({ tablename }) => tablename);
  const [{ xid, ...rows }] = await query(
    `SELECT pg_snapshot_xmax(pg_current_snapshot()) AS xid,
            ${tables.map((table) => `(SELECT json_agg(t)::text FROM ${table} t) AS ${table}`)}`,
  );

  // Foreign keys are checked when a statement ends, so one statement may take the tables in any order.
  const forAll = (statement) =>
    `WITH ${tables.map((table, at) => `step${at} AS (${statement(table, at)})`)} SELECT`;
  async function putBack() {
    await query(forAll((table) => `DELETE FROM ${table}`));
    await query(
      forAll(
        (table, at) => `INSERT INTO ${table} OVERRIDING SYSTEM VALUE
                        SELECT * FROM json_populate_recordset(NULL::${table}, $${at + 1})`,
      ),
      tables.map((table) => rows[table]),
    );
  }

  return {
    /** As pg_restore into a new cluster: no cursor holds. */
    async restoreDump() {
      await putBack();
      await query(`UPDATE feed_epoch SET fingerprint = 'another cluster'`);
    },
    /** As a restart on an old disk: cursors from before the backup still hold. */
    async restoreDisk() {
      await putBack();
      await query('UPDATE feed_epoch SET end_xid = $1 WHERE end_xid IS NULL', [xid]);
    },
  };
}
