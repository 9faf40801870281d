import { recordAudit } from '../audit/queries';
import { endSessionsOf } from '../auth/queries';
import type { Database } from '../database/database';
import { orNotFound } from '../records/resource';
import { keepingASysadmin } from '../users/administration';
import { lockAccount } from '../users/directory';
import { eraseDetails, listDetails } from './erase-details';
import { findRequest, markDone } from './inbox';
import { redactMentions } from './mentions';
import { removeRecords } from './remove-records';

/** Ends the account and erases the person's data, all or nothing. A repeat does nothing. */
export const completeRequest = (db: Database, actorId: string, requestId: string) =>
  keepingASysadmin(db, async (tx) => {
    const { userId } = orNotFound(await findRequest(tx, requestId));
    const person = await lockAccount(tx, userId);
    if (!person || !(await markDone(tx, requestId))) return;

    await recordAudit(tx, { actorId, action: 'erase', table: 'users', recordId: userId });
    await redactMentions(tx, userId, await listDetails(tx, userId));
    await removeRecords(tx, actorId, userId);
    await eraseDetails(tx, userId);
    await endSessionsOf(tx, userId);
  });
