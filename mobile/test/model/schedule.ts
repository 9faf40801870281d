import { expect, vi } from 'vitest';
import { countUnsent } from '../../services/sync/queue';
import { createPhone } from '../support/phone';
import { expectNothingLost, expectSameAsServer, expectSoundHistory } from './checks';
import { diceFor } from './dice';
import { createLedger } from './ledger';
import { attendToQueue, discardKnowingly, MISHAPS } from './mishaps';
import { setAccess, UPHEAVALS } from './upheavals';
import { WORK } from './work';

const STEPS = 70;

/** Whose phones take part. Two of them are always one user's. */
const CASTS = [
  ['grower', 'grower', 'neighbour'],
  ['grower', 'grower', 'packer', 'officer'],
  ['packer', 'packer', 'officer', 'grower'],
  ['officer', 'officer', 'packer'],
];

function unlessDead(error) {
  if (error.message !== 'The app is dead' && error.code !== 'signed_out') throw error;
}

function createWorld(stage, seed, note) {
  const dice = diceFor(seed);
  const phones = dice.oneOf(CASTS).map((who, at) => {
    const line = Object.assign(stage.server.line(String(at)), {
      pageSize: dice.oneOf([0, 0, 0, 5]),
    });
    return Object.assign(createPhone(line), {
      name: who + at,
      account: stage.team[who],
      openForms: {},
    });
  });
  /** Replies that are still on their way, and requests that are. */
  const [held, delayed] = [[], []];

  async function rest() {
    for (const phone of phones)
      await phone.rest(() => held.filter((reply) => reply.phone === phone).length);
  }

  return {
    ...stage,
    dice,
    phones,
    held,
    delayed,
    note,
    rest,
    ledger: createLedger(stage.ids, note),
    meanwhile: (work) => void work.catch(unlessDead),
    /** A few seconds outlast a form's patience. A longer wait outlasts all that is on its way. */
    async wait(ms) {
      while (ms > 5_000 && held.length + delayed.length > 0) {
        for (const { send } of held.splice(0)) send();
        await rest();
        for (const deliver of delayed.splice(0)) await deliver();
      }
      vi.advanceTimersByTime(ms);
      await rest();
    },
  };
}

async function wake(world, phone) {
  if (phone.isDead) await phone.restart();
  await world.rest();
  if (phone.session) return;
  phone.diesAt = undefined;
  await phone.signIn(phone.account);
  await world.rest();
}

async function play(world) {
  const { dice, phones } = world;
  // Leaving some kinds of step out lets the others pile up in ways that an even mix seldom reaches.
  const kept = Object.entries(MISHAPS).filter(() => !dice.oneIn(4));
  const mishaps = {
    findSignal: MISHAPS.findSignal,
    ...Object.fromEntries(kept),
    ...dice.oneOf(UPHEAVALS),
  };
  for (const phone of phones) phone.server.isOffline = dice.oneIn(2);
  let phone = phones[0];
  for (let step = 0; step < STEPS; step += 1) {
    // An officer has the least to do.
    if (dice.oneIn(phone.account.user.role === 'officer' ? 1 : 3)) phone = dice.oneOf(phones);
    await wake(world, phone).catch(unlessDead);
    if (phone.isDead || !phone.session) continue;
    const work = WORK[phone.session.user.role];
    const { failed = 0 } = (await countUnsent(phone.session.db).catch(unlessDead)) ?? {};
    const choices =
      dice.below(5) < 2
        ? mishaps
        : { ...work, attendToQueue: [Math.min(failed, 3) * 2, attendToQueue] };
    const name = dice.weighted(
      Object.fromEntries(Object.entries(choices).map(([key, [weight]]) => [key, weight])),
    );
    world.note(`${phone.name} ${name}`);
    await (async () => choices[name][1]({ ...world, world, phone }))().catch(unlessDead);
    await world.rest();
    await world.wait(1);
  }
}

/** Syncs every phone, again and again, until a whole round sends nothing. */
async function syncAll(world) {
  const sent = () =>
    world.phones.flatMap(({ server }) => server.calls).filter((call) => !call.startsWith('GET'))
      .length;
  for (let round = 0, before = -1; before < sent(); round += 1) {
    if (round === 10) throw new Error('The phones never come to rest');
    before = sent();
    await world.wait(1);
    for (const phone of world.phones) {
      await wake(world, phone);
      await phone.sync();
    }
  }
}

async function healAndCheck(world) {
  for (const phone of world.phones) {
    Object.assign(phone.server, { isOffline: false, planned: [], pageSize: 0 });
    phone.diesAt = undefined;
    await setAccess(world, phone.account.user);
  }
  await world.wait(5_001);
  await syncAll(world);
  await world.ledger.allAnswered();
  await expectNothingLost(world);
  await expectSoundHistory(world);
  // A needless full pull would cost an officer a whole region's records.
  const startedOver = world.phones.filter(({ server }) => server.hasStartedOver);
  if (!world.wasRestored && !world.hadAccessChanged)
    expect(
      startedOver.map(({ name }) => name),
      'pulled it all again',
    ).toEqual([]);

  // Whatever has failed, the user can clear it, and is then left with just what the server has.
  for (let round = 0, isClear = false; !isClear && round < 10; round += 1) {
    isClear = true;
    for (const phone of world.phones) {
      for (const item of (await phone.queue()).filter(({ state }) => state === 'failed')) {
        await discardKnowingly({ ...world, phone }, item);
        isClear = false;
      }
    }
    if (!isClear) await syncAll(world);
  }
  for (const phone of world.phones)
    await expectSameAsServer(phone, await world.clientOf(phone.account));
}

/** Plays the schedule that a seed stands for. A failure carries the steps that led to it. */
export async function runSchedule(stage, seed) {
  const steps = [];
  const world = createWorld(stage, seed, (step) => steps.push(step));
  try {
    await stage.reset();
    for (const phone of world.phones) await wake(world, phone);
    await play(world);
    await healAndCheck(world);
    return world;
  } catch (error) {
    error.message = `${error.message}\n\nSchedule ${seed}:\n${steps.join('\n')}`;
    throw error;
  } finally {
    for (const phone of world.phones) phone.kill();
    await world.wait(5_001);
    for (const phone of world.phones) phone.device.sqlite.erase();
  }
}
