import { tidyEmail, type User } from '@runut/domain/account/account';
import { calendarDate } from '@runut/domain/input/calendar';
import { optionalLine } from '@runut/domain/input/text';
import { validate } from '@runut/domain/problem/validate';
import { recordId } from '@runut/domain/record';
import { z } from 'zod';
import { findRecordIds, listTrail } from '../../audit/trail';
import type { Queryable } from '../../database/database';
import { accountsByEmail, listAccounts } from '../../users/directory';
import { clockOf } from '../clock';
import { narrate } from '../narrate';
import { page, pageWanted, submit, type Visit } from '../page';

const MAX_NAMESAKES = 10;

const search = z.object({
  user: optionalLine(254).optional(),
  record: optionalLine(254).optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});

/** The people that an id, an email or part of a name may mean. */
async function findPeople(db: Queryable, text: string): Promise<Pick<User, 'id'>[]> {
  const { data: id } = recordId.safeParse(text);
  if (id) return [{ id }];
  const exact = [...(await accountsByEmail(db, [tidyEmail(text)])).values()];
  if (exact.length > 0) return exact;
  return (await listAccounts(db, { search: text }, { limit: MAX_NAMESAKES })).items;
}

const trailPage = (data: object = {}) => ({ view: 'audit/list', data });

async function searchTrail({ db, query, session, language }: Visit) {
  const { user, record, from, to } = validate(search, query);
  const people = user ? await findPeople(db, user) : undefined;
  if (people?.length === 0) return trailPage({ miss: 'noSuchPerson' });
  if (people && people.length > 1) return trailPage({ people });
  const recordIds = record ? await findRecordIds(db, record) : undefined;
  if (recordIds?.length === 0) return trailPage({ miss: 'noSuchRecord' });

  const clock = clockOf(session.user.regionCode, language);
  const filter = {
    actorId: people?.[0]?.id,
    recordIds,
    since: from ? clock.startOf(from) : undefined,
    before: to ? clock.endOf(to) : undefined,
  };
  const { items, nextCursor } = await listTrail(db, filter, pageWanted(query));
  if (items.length === 0) return trailPage({ miss: 'noEntries' });
  return trailPage({ list: { items: items.map((entry) => narrate(entry, language)), nextCursor } });
}

export const auditPages = [
  page({
    method: 'get',
    path: '/audit',
    access: 'sysadmin',
    handle: (visit) => submit(() => searchTrail(visit), trailPage),
  }),
];
