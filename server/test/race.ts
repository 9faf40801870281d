import pg from 'pg';
import { vi } from 'vitest';

/**
 * Stops every write at its audit row, which is its last step, with its work done and its locks held.
 * `hold` is another way to stop requests, for those that write no such row.
 */
export async function closeGate({ database }, hold = 'LOCK audit_log IN SHARE MODE') {
  const gate = new pg.Client(database.url);
  await gate.connect();
  await gate.query(`BEGIN; ${hold}`);

  async function countWaiting() {
    await gate.query('SELECT pg_stat_clear_snapshot()');
    const { rowCount } = await gate.query(`
      SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND backend_type = 'client backend'
        AND wait_event_type = 'Lock'`);
    return rowCount;
  }

  return {
    /** Waits until so many requests are stopped, here or behind each other. */
    untilWaiting: (count, isOver = () => false) =>
      vi.waitUntil(async () => isOver() || (await countWaiting()) >= count, {
        interval: 10,
        timeout: 60_000,
      }),
    open: () => gate.end(),
  };
}

/** Sends `second` while `first` is done but not committed, and gives both replies. */
export async function race(server, first, second) {
  const gate = await closeGate(server);
  const replies = [first()];
  try {
    await gate.untilWaiting(1);
    let isAnswered = false;
    replies.push(second().finally(() => (isAnswered = true)));
    await gate.untilWaiting(2, () => isAnswered);
  } finally {
    await gate.open();
  }
  return Promise.all(replies);
}
