import { randomUUID } from 'node:crypto';
import { Problem } from '@runut/domain/problem/problem';
import type { ConsoleLanguage } from '../console/language';
import type { Context } from '../context';
import { describeFault } from '../database/errors';
import type { PasswordSlip } from '../users/administration';
import type { KindName } from './kind';
import {
  claimAbandoned,
  claimPreviewed,
  findImport,
  HEARTBEAT_MS,
  insertImport,
  markDone,
  markFailed,
  markProgress,
  takeSealedPasswords,
  type Attempt,
} from './queries';
import type { Seal } from './seal';
import { planImport, type Report } from './service';

// The console's import spans several requests, which may each reach another process. So all of its
// state is one row, and the process that is asked for the progress takes over a run that has died.

/** A signed-in sysadmin's browser. */
export interface Importer extends Pick<Context, 'db' | 'log'> {
  seal: Seal;
  language: ConsoleLanguage;
}

const sealJson = (seal: Seal, value: object) => seal.close(JSON.stringify(value));
const openJson = (seal: Seal, sealed: Buffer): unknown => JSON.parse(seal.open(sealed).toString());

/** Checks a file and keeps it for the sysadmin's word. Gives the import's id. */
export async function previewImport(
  { db, seal, language }: Importer,
  userId: string,
  kind: KindName,
  bytes: Buffer,
): Promise<string> {
  const { report, prepare } = await planImport(db, kind, bytes, language);
  const id = randomUUID();
  const sealed = { sealedFile: prepare && seal.close(bytes), sealedReport: sealJson(seal, report) };
  await insertImport(db, { id, keyId: seal.keyId, userId, kind, ...sealed });
  return id;
}

function assertStillOurs(isOurs: boolean): void {
  if (!isOurs) throw new Problem('stale_version');
}

async function run({ db, seal, language }: Importer, attempt: Attempt): Promise<void> {
  // Checked again, because the database may have changed since the preview.
  const file = seal.open(attempt.sealedFile);
  const { report, prepare } = await planImport(db, attempt.kind, file, language);
  if (!prepare) {
    await markFailed(db, attempt, sealJson(seal, report));
    return;
  }
  const { slips, write } = await prepare({
    actorId: attempt.userId,
    renewPasswords: attempt.renewPasswords,
    onProgress: (rowsDone) => markProgress(db, attempt, rowsDone).then(assertStillOurs),
  });
  const counts = sealJson(seal, { ...report, sample: [], notes: { ...report.notes, listed: [] } });
  const passwords = slips.length > 0 ? sealJson(seal, slips) : undefined;
  await db.transaction(async (tx) => {
    await write(tx);
    assertStillOurs(await markDone(tx, attempt, counts, passwords));
  });
}

function runInBackground(importer: Importer, attempt: Attempt): void {
  const logFault = (error: unknown) =>
    importer.log.error({ importId: attempt.id, stack: describeFault(error) }, 'import failed');
  const beat = () => void markProgress(importer.db, attempt).catch(logFault);
  const heartbeat = setInterval(beat, HEARTBEAT_MS);
  run(importer, attempt)
    .finally(() => clearInterval(heartbeat))
    .catch((error: unknown) => {
      if (!(error instanceof Problem)) logFault(error);
      return markFailed(importer.db, attempt);
    })
    .catch(logFault);
}

/** Starts a previewed import. A second press of the button does nothing. */
export async function startImport(importer: Importer, id: string, renewPasswords: boolean) {
  const { db, seal } = importer;
  const attempt = await claimPreviewed(db, { id, keyId: seal.keyId }, renewPasswords);
  if (attempt) runInBackground(importer, attempt);
}

export async function followImport(importer: Importer, id: string) {
  const { db, seal } = importer;
  const abandoned = await claimAbandoned(db, { id, keyId: seal.keyId });
  if (abandoned) runInBackground(importer, abandoned);
  const stored = await findImport(db, { id, keyId: seal.keyId });
  return stored && { ...stored, report: openJson(seal, stored.sealedReport) as Report };
}

/** The temporary passwords, the first time that they are asked for. */
export async function takePasswords({ db, seal }: Importer, id: string) {
  const taken = await takeSealedPasswords(db, { id, keyId: seal.keyId });
  return taken && (openJson(seal, taken.sealed) as PasswordSlip[]);
}
