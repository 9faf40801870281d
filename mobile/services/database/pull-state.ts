import type { Reader, Transaction } from './database';

export interface Progress {
  done: number;
  total: number;
}

export interface PullState {
  cursor?: string;
  /** When a pull last came to its end. */
  syncedAt?: string;
  /** Set between the pages of one pull. */
  progress?: Progress;
  /** The server has lost writes. Nothing is sent until a full pull has shown which. */
  isRestoring?: boolean;
}

export async function readPullState(db: Reader): Promise<PullState> {
  const row = await db.first<{ state: string }>('SELECT state FROM pull_state');
  return JSON.parse(row?.state ?? '{}') as PullState;
}

export const writePullState = (tx: Transaction, state: PullState) =>
  tx.run('INSERT OR REPLACE INTO pull_state VALUES (1, ?)', [JSON.stringify(state)]);
