import { accountFields, tidyEmail, type AccountFields } from '@runut/domain/account/account';
import { ROLE_NAMES } from '@runut/domain/account/role-names';
import { REGIONS } from '@runut/domain/place/regions';
import { Problem } from '@runut/domain/problem/problem';
import type { Queryable } from '../database/database';
import { pick } from '../records/pick';
import { accountsByEmail, lockAccount } from '../users/directory';
import { createAccount, setPassword } from '../users/service';
import { issuePassword, type TemporaryPassword } from '../users/temporary-password';
import { ACCOUNT_COLUMNS, readAccount } from './account-rows';
import { noteDifferences, SAMPLE_SIZE, uniqueColumn, type ImportKind, type Run } from './kind';

const FIELDS = accountFields.keyof().options;

// Node hashes on four threads. This leaves two of them to people who are signing in.
const HASHES_AT_ONCE = 2;

/** An account that exists already has an id. */
type Holder = AccountFields & { id?: string };

async function save(tx: Queryable, { actorId }: Run, account: Holder & TemporaryPassword) {
  if (!account.id) return createAccount(tx, actorId, account);
  // Its holder may have chosen their own password while ours were being made.
  const current = await lockAccount(tx, account.id);
  if (!current?.mustChangePassword) throw new Problem('stale_version');
  return setPassword(tx, actorId, account.id, account);
}

async function prepare(holders: Holder[], run: Run) {
  const accounts: (Holder & TemporaryPassword)[] = [];
  while (accounts.length < holders.length) {
    const batch = holders.slice(accounts.length, accounts.length + HASHES_AT_ONCE);
    const issued = batch.map(async (holder) => ({ ...holder, ...(await issuePassword()) }));
    accounts.push(...(await Promise.all(issued)));
    await run.onProgress(accounts.length);
  }
  return {
    slips: accounts.map((account) => ({ ...pick(account, FIELDS), password: account.text })),
    async write(tx: Queryable) {
      for (const account of accounts) await save(tx, run, account);
    },
  };
}

export const accountImport: ImportKind = {
  columns: ACCOUNT_COLUMNS,
  maxRows: 2000,
  async plan(db, batches, language) {
    const assertUnique = uniqueColumn('email', tidyEmail);
    const [added, renewable]: [Holder[], Holder[]] = [[], []];
    let existing = 0;
    for (const rows of batches) {
      const emails = rows.map((row) => tidyEmail(row.text('email')));
      const known = await accountsByEmail(db, emails);
      for (const row of rows) {
        assertUnique(row);
        const account = readAccount(row, language);
        if (!account) continue;
        const kept = known.get(account.email);
        if (!kept) {
          added.push(account);
          continue;
        }
        existing += 1;
        noteDifferences(row, FIELDS, account, kept);
        if (kept.active && kept.mustChangePassword) renewable.push(kept);
      }
    }
    return {
      added: added.length,
      existing,
      renewable: renewable.length,
      sample: added.slice(0, SAMPLE_SIZE).map(({ fullName, email, role, regionCode }) => ({
        fullName,
        email,
        role: ROLE_NAMES[role][language],
        regionCode: REGIONS[regionCode].name,
      })),
      prepare: (run) => prepare(run.renewPasswords ? [...renewable, ...added] : added, run),
    };
  },
};
