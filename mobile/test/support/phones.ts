import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';
import { createPhone } from './phone';
import { startWiredServer } from './wired-server';

/** Gives each test a clock that only it moves, and a way to open phones that are stopped after it. */
export function usePhones() {
  const phones = [];
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] }));
  afterEach(async () => {
    for (const phone of phones.splice(0)) {
      phone.kill();
      await phone.rest();
    }
    vi.useRealTimers();
  });

  return async (server, account) => {
    const phone = Object.assign(createPhone(server), {
      async wait(ms) {
        vi.advanceTimersByTime(ms);
        await phone.rest();
      },
      async setOnline(isOnline) {
        await phone.rest();
        Object.assign(server, { isOffline: !isOnline, mode: isOnline ? 'online' : 'offline' });
        await phone.wait(1);
        phone.device.network.report(isOnline);
        await phone.rest();
      },
      states: async () =>
        (await phone.queue()).map(({ state, failure }) =>
          state === 'failed' ? failure.code : state,
        ),
      files: () => phone.session.photoFiles.list(),
    });
    phones.push(phone);
    await phone.signIn(account);
    await phone.rest();
    return phone;
  };
}

/** The same, on one real server for the whole file. */
export function usePhonesOnServer() {
  const server = {};
  const open = usePhones();
  beforeAll(async () => void Object.assign(server, await startWiredServer()));
  afterAll(() => server.close());
  return { server, openPhone: (account) => open(server.line(), account) };
}

export const itemsAt = async (client, path) => (await client.must('GET', path)).items;
