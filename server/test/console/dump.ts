import sql, { raw } from 'sql-template-tag';

/** Every row of every table as text, with binary columns spelled out so that text in them shows. */
export const dumpDatabase = (db) =>
  db.transaction(async (tx) => {
    await tx.run(sql`SET LOCAL bytea_output = 'escape'`);
    const tables = await tx.all(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
    const lines = [];
    for (const { tablename } of tables) {
      const rows = await tx.all(sql`SELECT whole::text FROM ${raw(tablename)} whole`);
      lines.push(...rows.map(({ whole }) => `${tablename} ${whole}`));
    }
    return lines;
  });

/** The rows of the database that hold any of these texts, in any letter case. */
export async function rowsHolding(db, texts) {
  const holds = (line) => texts.some((text) => line.toLowerCase().includes(text.toLowerCase()));
  return (await dumpDatabase(db)).filter(holds);
}
