import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { runSchedule } from './schedule';
import { setStage } from './stage';

const FIRST = Number(process.env.SEED ?? 1);
const SEEDS = Array.from({ length: Number(process.env.SCHEDULES ?? 25) }, (_, at) => FIRST + at);

let stage;

beforeAll(async () => {
  stage = await setStage();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
});

afterAll(async () => {
  vi.useRealTimers();
  await stage.server.close();
});

test.for(SEEDS)('nothing is lost, doubled or stuck in schedule %i', async (seed) => {
  await runSchedule(stage, seed);
});

test('the schedules fail once the guard against repeats is taken out', async () => {
  stage.server.wire.dropsKeys = true;
  async function runAll() {
    for (let seed = 1; seed <= 25; seed += 1) await runSchedule(stage, seed);
  }
  await expect(runAll()).rejects.toThrow(/^(doubled|failed, yet done|refused, yet done)/);
});
