import { Problem } from '@runut/domain/problem/problem';
import { ApiError, unreachable } from '../../services/api/api-error';
import { evidenceCalls } from '../../services/api/evidence-api';
import { createAccounts } from './accounts';
import { recordCalls } from './records';

const REFUSABLE = ['push', 'uploadPhoto', 'issueLabels', 'requestDeletion'];

const overTheWire = (value) =>
  value === undefined || value instanceof Uint8Array ? value : JSON.parse(JSON.stringify(value));

/** A server in memory. `connect` gives an `Api`; set `mode` at any time to change how it answers. */
export function createFakeServer() {
  const { userOf, publicCalls, calls, ...administration } = createAccounts();
  const server = {
    ...administration,
    url: 'https://runut.example',
    /** `online`; `slow`, by `delayMs` a call; `offline`; or `refusing`, every write with `refusal`. */
    mode: 'online',
    delayMs: 10_000,
    refusal: 'invalid_input',
    pageSize: 2000,
    connect,
  };
  const all = { ...publicCalls, ...calls, ...recordCalls(server) };

  async function answer(keeper, name, args) {
    if (server.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, server.delayMs));
    if (server.mode === 'offline') throw unreachable();
    if (name in publicCalls) return all[name](...args);
    const user = userOf(keeper?.current());
    if (!user) {
      keeper?.expire();
      throw new Problem('signed_out');
    }
    if (server.mode === 'refusing' && REFUSABLE.includes(name)) throw new Problem(server.refusal);
    return all[name](user, ...args);
  }

  function connect(keeper = undefined) {
    const call =
      (name) =>
      (...args) =>
        answer(keeper, name, args).then(overTheWire, (error) => {
          throw error instanceof Problem ? new ApiError(overTheWire(error), error.status) : error;
        });
    return {
      // Findings, holds, traces and documents are not imitated, and are always out of reach.
      ...evidenceCalls(() => Promise.reject(unreachable())),
      ...Object.fromEntries(Object.keys(all).map((name) => [name, call(name)])),
    };
  }

  return server;
}
