import { readClash, resolveClash } from '../../services/records/clash';
import { discardItem, entriesGoingWith, retryItem } from '../../services/records/queue';
import * as faults from '../support/faults';
import { carries } from './ledger';

/** Discards an item, giving up only what the app said would go with it. */
export async function discardKnowingly({ ledger, phone }, item) {
  const going = await entriesGoingWith(phone.session, item);
  const unmade = going.filter(({ action }) => action === 'create').map(({ recordId }) => recordId);
  if (item.seq === null) unmade.push(item.recordId);
  const lost = going.filter((entry, at) => at === 0 || entry.action !== 'edit');
  ledger.waive(
    (claim) =>
      claim.phone === phone &&
      (unmade.includes(claim.id) || lost.some((entry) => carries(entry, claim))),
  );
  await discardItem(phone.session, item);
}

export async function attendToQueue(turn) {
  const { dice, ledger, phone, note } = turn;
  const items = await phone.queue();
  const item = dice.oneOf(items.filter(({ state }) => state === 'failed')) ?? dice.oneOf(items);
  if (!item) return;
  const clash = item.seq !== null && (await readClash(phone.session.db, item.seq));
  const discards = item.state !== 'failed' || dice.oneIn(3);
  note(
    `  ${discards ? 'discard' : 'retry'} ${item.action} #${ledger.ageOf(item.recordId)} ${item.failure?.code}`,
  );
  if (discards) return discardKnowingly(turn, item);
  if (!clash) return turn.meanwhile(retryItem(phone.session, item));

  const choices = Object.fromEntries(
    clash.fields.map((field) => [field, dice.oneOf(['mine', 'theirs'])]),
  );
  for (const field of clash.fields) ledger.saw(phone, clash.theirs[field]);
  ledger.waive(({ field, value }) => choices[field] === 'theirs' && value === clash.mine[field]);
  await resolveClash(phone.session, clash, choices);
}

function planFault({ dice, phone, held, delayed, note }) {
  const kinds = {
    dropped: faults.dropRequest,
    lost: faults.loseReply,
    fault: faults.serverSays(500, 'server_fault'),
    down: faults.serverSays(503, 'unavailable'),
    busy: faults.serverSays(429, 'too_many_attempts'),
    stranger: faults.strangerSays(dice.oneOf([200, 404, 502])),
    half: faults.halfReply,
    late: faults.delay((deliver) => delayed.push(deliver)),
    slow: faults.atReply((send) => held.push({ phone, send })),
    killed: faults.atReply((send) => {
      phone.kill();
      send();
    }),
  };
  const targets = { ...faults, isRefresh: (call) => call === 'POST /auth/refresh' };
  const target = dice.weighted({ isWrite: 6, isUpload: 2, isPull: 2, isRefresh: 1 });
  // Other calls wait for a refresh, and would look as if they were still at work.
  const slow = target === 'isRefresh' ? 0 : 3;
  const kind = dice.weighted({
    dropped: 1,
    lost: 6,
    fault: 1,
    down: 1,
    busy: 1,
    stranger: 1,
    half: 1,
    late: 2,
    slow,
    killed: 2,
  });
  const times = dice.oneOf([1, 1, 1, 2, 5]);
  note(`  ${target} ${kind} x${times}`);
  if (dice.oneIn(3)) phone.server.next(targets[target], undefined);
  for (let count = 0; count < times; count += 1) phone.server.next(targets[target], kinds[kind]);
}

function setSignal({ dice, phone }, isOnline) {
  phone.server.isOffline = !isOnline;
  if (!dice.oneIn(4)) phone.device.network.report(isOnline);
}

function dieSoon({ dice, phone }) {
  let steps = dice.below(80);
  phone.diesAt = () => (steps -= 1) < 0;
}

const endTokens =
  (kinds) =>
  ({ server, phone }) =>
    server.query(
      `UPDATE tokens SET expires_at = now() - interval '1 s'
     WHERE kind = ANY($1) AND session_id IN (SELECT id FROM sessions WHERE user_id = $2)`,
      [kinds, phone.account.user.id],
    );

/** All that happens to a phone besides work on records, and how often. */
export const MISHAPS = {
  attendToQueue: [3, attendToQueue],
  planFault: [7, planFault],
  loseSignal: [3, (turn) => setSignal(turn, false)],
  findSignal: [3, (turn) => setSignal(turn, true)],
  syncNow: [4, ({ phone, meanwhile }) => meanwhile(phone.session.sync.now())],
  restart: [1, ({ phone }) => phone.kill()],
  dieSoon: [2, dieSoon],
  signOut: [1, ({ phone }) => phone.auth.signOut()],
  expireAccess: [2, endTokens(['access'])],
  expireSession: [1, endTokens(['access', 'refresh'])],
  wait: [3, ({ dice, wait }) => wait(dice.oneOf([5_000, 5_000, 60_000]))],
};
