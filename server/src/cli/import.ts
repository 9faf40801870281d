import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { CONSOLE_LANGUAGES, type ConsoleLanguage } from '../console/language';
import { translator } from '../console/words/words';
import { openDatabase, type Database } from '../database/database';
import { migrate } from '../database/migrate';
import { explainCause, FileRefusal } from '../import/causes';
import { IMPORT_KINDS } from '../import/kind';
import { MAX_FILE_BYTES } from '../import/limits';
import { planImport, rowsToDo, type Report } from '../import/service';
import { loadEnvironment, readDatabaseUrl } from '../settings';
import { runCommand } from './run-command';

const USAGE =
  'Usage: npm run import -- users|orchards FILE [--dry-run] [--renew-passwords] [--language en|id]';

const FLAG = { type: 'boolean', default: false } as const;
const OPTIONS = {
  'dry-run': FLAG,
  'renew-passwords': FLAG,
  language: { type: 'string', default: 'en' },
} as const;

const request = z.object({
  positionals: z.tuple([z.enum(IMPORT_KINDS), z.string()]),
  values: z.object({
    'dry-run': z.boolean(),
    'renew-passwords': z.boolean(),
    language: z.enum(CONSOLE_LANGUAGES),
  }),
});

function describe({ count, listed }: Report['problems'], language: ConsoleLanguage): string[] {
  const t = translator(language);
  const lines = listed.map(({ row, column, value, cause }) => {
    const place = [`${t('row')} ${row}`, column, value && `“${value}”`].filter(Boolean).join(', ');
    // A cell's control characters must not reach the terminal.
    return `${place}: ${explainCause(cause, language)}`.replace(/\p{Cc}/gu, ' ');
  });
  return count > listed.length ? [...lines, t('andMore', { count: count - listed.length })] : lines;
}

async function importFile(db: Database, { positionals, values }: z.output<typeof request>) {
  const [kind, path] = positionals;
  const { language, 'renew-passwords': renewPasswords } = values;
  const t = translator(language);

  // npm runs a script in the project's root, and says in INIT_CWD where it was called.
  const file = createReadStream(resolve(process.env.INIT_CWD ?? '', path), { end: MAX_FILE_BYTES });
  const { report, prepare } = await planImport(db, kind, await buffer(file), language);
  if (!prepare) {
    const verdict = `${t('problemsFound', { count: report.problems.count })}. ${t('fixAndRetry')}`;
    console.error([...describe(report.problems, language), verdict].join('\n'));
    process.exitCode = 1;
    return;
  }

  console.log(`${t('rowsInFile')}: ${report.rows}`);
  console.log(`${t('rowsNew')}: ${report.added}`);
  console.log(`${t('rowsExisting')}: ${report.existing}`);
  for (const line of describe(report.notes, language)) console.error(line);
  if (report.ignoredColumns.length > 0) {
    console.error(t('ignoredColumns', { columns: JSON.stringify(report.ignoredColumns) }));
  }
  if (values['dry-run']) {
    if (report.sample.length > 0) console.table(report.sample);
    console.log(t('nothingWritten'));
    return;
  }

  const total = rowsToDo(report, renewPasswords);
  const onProgress = (done: number) => {
    if (process.stderr.isTTY) process.stderr.write(`\x1b[K${t('rowsDone', { done, total })}\r`);
  };
  const { slips, write } = await prepare({ actorId: null, renewPasswords, onProgress });
  await db.transaction(write);
  console.log(`\n${t(`added_${kind}`, { count: report.added })}`);
  if (slips.length > 0) console.log(`\n${t('passwordsTitle')}. ${t('shownOnce')}`);
  for (const { email, password, fullName } of slips)
    console.log(`${email}  ${password}  ${fullName}`);
}

await runCommand(async () => {
  const { data: given } = request.safeParse(
    parseArgs({ options: OPTIONS, allowPositionals: true }),
  );
  if (!given) throw new Error(USAGE);
  const databaseUrl = readDatabaseUrl(loadEnvironment());
  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl);
  try {
    await importFile(db, given);
  } catch (error) {
    if (error instanceof FileRefusal)
      error.message = explainCause(error.reason, given.values.language);
    throw error;
  } finally {
    await db.close();
  }
});
