import { PROBLEMS } from '@runut/domain/problem/catalogue';
import { pullAll } from '@runut/server/test/records';
import { expect } from 'vitest';
import { listEntries } from '../../services/database/outbox';
import { TABLES } from '../../services/database/records';
import { EDIT_CLASH } from '../../services/sync/send';
import { carries, MARKED } from './ledger';

const isForTheUser = ({ code }) =>
  code === EDIT_CLASH || [403, 404, 409, 422].includes(PROBLEMS[code]?.status);

export const readAudit = (server) =>
  server.query(`SELECT id AS number, record_id AS id, action, changes FROM audit_log ORDER BY 1`);

/** The audit rows that did what a claim asked for. */
const rowsFor = (audit, { id, kind, action, field, value }) =>
  audit.filter((row) => {
    if (row.id !== id) return false;
    if (field) return row.changes[field]?.[1] === value;
    return row.action === (kind === 'photos' && action === 'create' ? 'upload' : action);
  });

/** A record as it stood just before one of its audit rows. */
function before(audit, row) {
  const earlier = audit.filter(({ id, number }) => id === row.id && number < row.number);
  const values = earlier.flatMap(({ changes }) => Object.entries(changes));
  return {
    ...Object.fromEntries(values.map(([field, [, to]]) => [field, to])),
    version: earlier.length,
  };
}

const isAsSeen = (record, { seen }) =>
  MARKED.shipments.every((field) => record[field] === seen[field]);

/** Every saved thing is on the server exactly once, or is shown to its user as failed. */
export async function expectNothingLost({
  server,
  ledger,
  phones,
  wasRestored,
  hadAccessChanged,
  valuesInBackup = [],
}) {
  const audit = await readAudit(server);
  const did = (action, id) => audit.some((row) => row.id === id && row.action === action);

  for (const phone of phones) {
    const [queue, outbox] = [await phone.queue(), await listEntries(phone.session.db)];
    expect(
      queue.filter(({ state }) => state !== 'failed' && state !== 'heldBack'),
      `${phone.name} is stuck`,
    ).toEqual([]);

    for (const { failure } of outbox.filter((entry) => entry.failure))
      expect(failure, 'failed without a refusal').toSatisfy(isForTheUser);

    // After a restore, either of a user's phones may send a value again.
    const witnesses = wasRestored ? phones : [phone];
    for (const claim of ledger.claims.filter((one) => one.phone === phone)) {
      const { id, action, field, text } = claim;
      const rows = rowsFor(audit, claim);
      if (action !== 'submit' && !(field && wasRestored))
        expect(rows.length, `doubled: ${text}`).toBeLessThan(2);
      if (claim.outcome === 'refused' && (field || action === 'create'))
        expect(rows, `refused, yet done: ${text}`).toEqual([]);

      const overwritten =
        action === 'edit' && rows[0]?.action === 'edit' && rows[0].changes[field][0];
      if (overwritten && !valuesInBackup.includes(overwritten))
        expect(
          witnesses.some((one) => ledger.hasSeen(one, overwritten)),
          `overwrote ${overwritten} unseen: ${text}`,
        ).toBe(true);
      if (action === 'decide' && rows[0]) {
        expect(before(audit, rows[0]).version, `decided unseen: ${text}`).toBe(claim.seen.version);
        expect(isAsSeen(before(audit, rows[0]), claim), `decided unseen: ${text}`).toBe(true);
      }

      // A wrong role is refused before the server looks for a repeat.
      if (
        field &&
        outbox.some((entry) => carries(entry, claim)) &&
        !wasRestored &&
        !hadAccessChanged
      )
        expect(rows, `failed, yet done: ${text}`).toEqual([]);

      if (claim.outcome !== 'saved' || claim.isWaived) continue;
      const isShown =
        outbox.some((entry) => carries(entry, claim)) || queue.some((item) => item.id === id);
      const isMoot =
        did('delete', claim.lotId) || (action === 'delete' && !audit.some((row) => row.id === id));
      expect(rows.length > 0 || isShown || isMoot, `lost: ${text}`).toBe(true);
    }
  }
}

export async function expectSoundHistory({ server, ledger, firstAuditRow, wasRestored }) {
  const audit = await readAudit(server);
  const codes = audit.map(({ changes }) => changes.lotCode?.[1]).filter(Boolean);
  expect(codes, 'a lot code repeats').toEqual([...new Set(codes)]);

  const editsOf = (id, list) =>
    list.filter((one) => one.id === id && one.action === 'edit' && one.outcome !== 'refused');
  for (const { id, text } of wasRestored ? [] : ledger.claims)
    expect(editsOf(id, audit).length, `doubled: an edit, near ${text}`).toBeLessThanOrEqual(
      editsOf(id, ledger.claims).length,
    );

  const unused = new Set(ledger.claims.filter(({ action }) => action === 'submit'));
  for (const row of audit.filter(
    ({ action, number }) => action === 'submit' && number > firstAuditRow,
  )) {
    const claim = [...unused].find((one) => one.id === row.id && isAsSeen(before(audit, row), one));
    expect(unused.delete(claim), 'a submit that nobody asked for').toBe(true);
  }
}

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** With its queue empty, a phone holds what the server would give it, and no leftovers. */
export async function expectSameAsServer(phone, client) {
  const { db, photoFiles } = phone.session;
  expect(await phone.queue(), `${phone.name}'s queue`).toEqual([]);
  const { changed } = await pullAll(client);
  for (const kind of Object.keys(TABLES)) {
    const expected = (changed[kind] ?? []).map((record) => ({ ...record, syncState: 'synced' }));
    expect(byId(await phone.all(kind)), `${phone.name}'s ${kind}`).toEqual(byId(expected));
  }
  for (const table of ['server_copies', 'receipts', 'before_restore'])
    expect(await db.all(`SELECT * FROM ${table}`), `${phone.name}'s ${table}`).toEqual([]);

  const stored = (changed.photos ?? []).filter(({ uploadState }) => uploadState === 'done');
  const files = (await photoFiles.list()).map(({ name }) => name);
  expect(
    stored.map(({ id }) => `${id}.jpg`),
    `${phone.name}'s files`,
  ).toEqual(expect.arrayContaining(files));
}
