import { afterAll, beforeAll, test, vi } from 'vitest';
import { runSchedule } from './schedule';
import { setStage } from './stage';

const FIRST = Number(process.env.SEED ?? 1);
const SEEDS = Array.from({ length: Number(process.env.SCHEDULES ?? 30) }, (_, at) => FIRST + at);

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
