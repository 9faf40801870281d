import { randomUUID } from 'node:crypto';
import { tidyEmail, type User } from '@runut/domain/account/account';
import { may } from '@runut/domain/account/permissions';
import { tidyCode } from '@runut/domain/input/text';
import { produceName, type Produce } from '@runut/domain/orchard/commodity';
import { orchardFields, type OrchardFields } from '@runut/domain/orchard/orchard';
import { Problem } from '@runut/domain/problem/problem';
import { recordAuditOfMany } from '../audit/queries';
import type { ConsoleLanguage } from '../console/language';
import type { Queryable } from '../database/database';
import { pick } from '../records/pick';
import { accountsByEmail } from '../users/directory';
import {
  noteDifferences,
  SAMPLE_SIZE,
  uniqueColumn,
  type ImportKind,
  type Plan,
  type Run,
} from './kind';
import { ORCHARD_COLUMNS } from './orchard-columns';
import {
  holdOwners,
  insertOrchards,
  orchardsByGacc,
  refreshStatistics,
  type ImportedOrchard,
} from './orchard-queries';
import { ORCHARD_FIELDS, readOrchard } from './orchard-rows';
import type { RowReader } from './row-reader';

const AUDITED = orchardFields.keyof().options;

async function write(tx: Queryable, batches: string[], run: Run): Promise<void> {
  const audit = { actorId: run.actorId, action: 'import', table: 'orchards' };
  let rowsDone = 0;
  for (const json of batches) {
    const batch = JSON.parse(json) as ImportedOrchard[];
    if (!(await holdOwners(tx, batch))) throw new Problem('stale_version');
    await insertOrchards(tx, batch);
    const records = batch.map((orchard) => ({
      recordId: orchard.id,
      after: pick(orchard, AUDITED),
    }));
    await recordAuditOfMany(tx, audit, records);
    await run.onProgress((rowsDone += batch.length));
  }
  if (batches.length > 1) await refreshStatistics(tx);
}

/** Each row's operator. A row that names anyone else is refused. */
async function operatorsOf(db: Queryable, rows: RowReader[]): Promise<(User | undefined)[]> {
  const emails = rows.map((row) => tidyEmail(row.text('operatorEmail')));
  const accounts = await accountsByEmail(db, emails);
  return rows.map((row, place) => {
    const email = emails[place] ?? '';
    const account = accounts.get(email);
    if (account?.active && may(account.role, 'grow')) return account;
    const code = account ? 'not_an_operator' : 'unknown_operator';
    row.refuse('operatorEmail', { code: email.includes('@') ? code : 'not_an_email' });
    return undefined;
  });
}

function sampleOf(orchard: OrchardFields & Produce, operator: User, language: ConsoleLanguage) {
  const { name, gaccRegNo, areaHa, ownerName, lat, lng } = orchard;
  const commodity = produceName(orchard, language);
  // Its end shows that it was not rounded. The rest stays off screens and terminals.
  const ownerIdNo = `…${orchard.ownerIdNo.slice(-4)}`;
  const operatorEmail = operator.email;
  return { name, gaccRegNo, commodity, areaHa, ownerName, ownerIdNo, lat, lng, operatorEmail };
}

export const orchardImport: ImportKind = {
  columns: ORCHARD_COLUMNS,
  maxRows: 20_000,
  async plan(db, batches, language) {
    const assertUnique = uniqueColumn('gaccRegNo', tidyCode);
    // Kept as JSON, in which 20,000 orchards take a fraction of the memory.
    const toWrite: string[] = [];
    const sample: Plan['sample'] = [];
    let [added, existing] = [0, 0];
    for (const rows of batches) {
      const operators = await operatorsOf(db, rows);
      const read = rows.flatMap((row, place) => {
        assertUnique(row);
        const [orchard, operator] = [readOrchard(row, language), operators[place]];
        return orchard && operator ? { row, orchard, operator } : [];
      });
      const numbers = read.map(({ orchard }) => orchard.gaccRegNo);
      const known = await orchardsByGacc(db, numbers);

      const fresh: ImportedOrchard[] = [];
      for (const { row, orchard, operator } of read) {
        const kept = known.get(orchard.gaccRegNo);
        if (kept?.ownerUserId === operator.id) {
          existing += 1;
          noteDifferences(row, ORCHARD_FIELDS, orchard, kept);
        } else if (kept) {
          row.refuse('gaccRegNo', { code: 'duplicate_gacc' });
        } else {
          const { id: ownerUserId, regionCode } = operator;
          fresh.push({ id: randomUUID(), ownerUserId, regionCode, ...orchard });
          if (sample.length < SAMPLE_SIZE) sample.push(sampleOf(orchard, operator, language));
        }
      }
      added += fresh.length;
      if (fresh.length > 0) toWrite.push(JSON.stringify(fresh));
    }
    return {
      added,
      existing,
      renewable: 0,
      sample,
      prepare: (run) => Promise.resolve({ slips: [], write: (tx) => write(tx, toWrite, run) }),
    };
  },
};
