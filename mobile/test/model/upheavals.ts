import { backUp } from '../support/backup';
import { readAudit } from './checks';

export const setAccess = ({ server }, { id, role, regionCode }) =>
  server.query('UPDATE users SET role = $2, region_code = $3 WHERE id = $1', [
    id,
    role,
    regionCode,
  ]);

function changeAccess(turn) {
  turn.world.hadAccessChanged = true;
  const change = turn.dice.oneOf([{}, {}, { regionCode: 'BA' }, { role: 'officer' }]);
  return setAccess(turn, { ...turn.phone.account.user, ...change });
}

/** Takes a backup, or goes back to the one that was taken. */
async function backUpOrRestore(turn) {
  const { dice, ledger, phones, server, world } = turn;
  if (!world.backup) return void (world.backup = await backUp(server));
  if (world.wasRestored) return;

  // Nothing is under way across the outage, and every phone has been away for it.
  const signals = phones.map((phone) => phone.server.isOffline);
  await turn.wait(60_000);
  for (const phone of phones) phone.server.isOffline = true;
  await turn.wait(600_000);

  // Submits and decisions are not sent again, nor a value that was since replaced or deleted.
  const audit = await readAudit(server);
  const isSpent = ({ id, lotId, action, field, value }) =>
    audit.some(
      (row) =>
        [id, lotId].includes(row.id) &&
        ((row.action === 'delete' && action !== 'delete') ||
          (['submit', 'decide'].includes(action) && row.action === action) ||
          (field && row.changes[field]?.[0] === value)),
    );
  ledger.waive(isSpent);
  await (dice.oneIn(2) ? world.backup.restoreDump() : world.backup.restoreDisk());
  world.wasRestored = true;
  world.valuesInBackup = (await readAudit(server)).flatMap(({ changes }) =>
    Object.values(changes).flat(),
  );
  phones.forEach((phone, at) => (phone.server.isOffline = signals[at]));
}

/** What an administrator can do to every phone at once. A schedule has at most one kind. */
export const UPHEAVALS = [
  {},
  {},
  { changeAccess: [2, changeAccess] },
  { backUpOrRestore: [3, backUpOrRestore] },
];
