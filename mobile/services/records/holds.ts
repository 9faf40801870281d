import type { Hold, HoldCreate } from '@runut/domain/evidence/hold';
import type { Session } from '../session/session';
import { takeFromServer } from '../sync/overlay';

// Holds never wait in the outbox: an officer must not walk away believing that one stands.

async function keep({ db, sync }: Session, hold: Hold): Promise<void> {
  await db.write((tx) => takeFromServer(tx, 'holds', [hold]));
  void sync.now();
}

export const placeHold = async (session: Session, hold: HoldCreate) =>
  keep(session, await session.api.placeHold(hold));

export const liftHold = async (session: Session, id: string) =>
  keep(session, await session.api.liftHold(id));
