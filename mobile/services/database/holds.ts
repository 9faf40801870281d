import type { Hold } from '@runut/domain/evidence/hold';
import type { Reader } from './database';
import { AMONG, pageOf, selectRecords } from './records';

const HOLDS = 'SELECT doc, sync_state FROM holds';
const NEWEST_FIRST = `ORDER BY doc ->> 'createdAt' DESC`;

export const listStandingHolds = (db: Reader) =>
  selectRecords<Hold>(db, `${HOLDS} WHERE lifted_at IS NULL ${NEWEST_FIRST}`);

export const listHoldsOn = (db: Reader, targetIds: readonly string[]) =>
  selectRecords<Hold>(db, `${HOLDS} WHERE target_id ${AMONG}`, [JSON.stringify(targetIds)]);

export const listHolds = (db: Reader, { lifted }: { lifted: boolean }, page: number) =>
  selectRecords<Hold>(
    db,
    `${HOLDS} WHERE (lifted_at IS NOT NULL) = ? ${NEWEST_FIRST} ${pageOf(page)}`,
    [Number(lifted)],
  );
