import { accountFields } from '@runut/domain/account/account';
import { validate } from '@runut/domain/problem/validate';
import { orNotFound } from '../../records/resource';
import {
  changeAccount,
  openAccount,
  resetPassword,
  signOutEverywhere,
} from '../../users/administration';
import { accountFilter, countSignIns, findAccount, listAccounts } from '../../users/directory';
import { page, pageWanted, submit, type Visit } from '../page';
import type { Notice } from '../words/words';

const newAccountForm = () => ({ view: 'accounts/new' });

const accountPage = async ({ db, id }: Visit) => ({
  view: 'accounts/one',
  data: { account: orNotFound(await findAccount(db, id)), signIns: await countSignIns(db, id) },
});

/** A form on an account's page, which leads back to it. */
const action = (path: string, notice: Notice, act: (visit: Visit) => Promise<void>) =>
  page({
    method: 'post',
    path,
    access: 'sysadmin',
    handle: (visit) =>
      submit(
        async () => {
          await act(visit);
          return { redirect: `/accounts/${visit.id}?done=${notice}` };
        },
        () => accountPage(visit),
      ),
  });

export const accountPages = [
  page({
    method: 'get',
    path: '/accounts',
    access: 'sysadmin',
    async handle({ db, query }) {
      const list = await listAccounts(db, validate(accountFilter, query), pageWanted(query));
      return { view: 'accounts/list', data: { list } };
    },
  }),
  page({ method: 'get', path: '/accounts/new', access: 'sysadmin', handle: newAccountForm }),
  page({
    method: 'post',
    path: '/accounts/new',
    access: 'sysadmin',
    handle: ({ db, session, form }) =>
      submit(async () => {
        const account = await openAccount(db, session.user.id, validate(accountFields, form));
        return { view: 'accounts/password', status: 201, data: { account, isNew: true } };
      }, newAccountForm),
  }),
  page({ method: 'get', path: '/accounts/:id', access: 'sysadmin', handle: accountPage }),
  action('/accounts/:id', 'saved', ({ db, session, id, form }) =>
    changeAccount(db, session.user.id, id, validate(accountFields, form)),
  ),
  action('/accounts/:id/deactivate', 'deactivated', ({ db, session, id }) =>
    changeAccount(db, session.user.id, id, { active: false }),
  ),
  action('/accounts/:id/activate', 'activated', ({ db, session, id }) =>
    changeAccount(db, session.user.id, id, { active: true }),
  ),
  action('/accounts/:id/sign-out', 'signedOut', ({ db, session, id }) =>
    signOutEverywhere(db, session.user.id, id),
  ),
  page({
    method: 'post',
    path: '/accounts/:id/password',
    access: 'sysadmin',
    async handle({ db, session, id }) {
      const account = await resetPassword(db, session.user.id, id);
      return { view: 'accounts/password', data: { account } };
    },
  }),
];
