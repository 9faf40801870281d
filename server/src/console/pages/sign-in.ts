import {
  credentials,
  MIN_PASSWORD_LENGTH,
  passwordTypedTwice,
} from '@runut/domain/account/account';
import { validate } from '@runut/domain/problem/validate';
import { endSessionOf } from '../../auth/queries';
import { changePassword, signIn } from '../../auth/service';
import { page, submit } from '../page';
import { forgetSession, keepSession, startConsoleSession } from '../session';

const HOME = { redirect: '/accounts' };

const signInForm = () => ({ view: 'sign-in' });

const passwordForm = () => ({ view: 'own-password', data: { min: MIN_PASSWORD_LENGTH } });

export const signInPages = [
  page({ method: 'get', path: '/', access: 'sysadmin', handle: () => HOME }),
  page({
    method: 'get',
    path: '/sign-in',
    access: 'public',
    handle: ({ session }) => (session ? HOME : signInForm()),
  }),
  page({
    method: 'post',
    path: '/sign-in',
    access: 'public',
    handle: ({ db, form, request, response }) =>
      submit(async () => {
        const given = validate(credentials, form);
        keepSession(response, await signIn(db, given, request.ip, startConsoleSession));
        return HOME;
      }, signInForm),
  }),
  page({
    method: 'post',
    path: '/sign-out',
    access: 'sysadmin',
    beforeOwnPassword: true,
    async handle({ db, session, response }) {
      await endSessionOf(db, session.token);
      forgetSession(response);
      return { redirect: '/sign-in' };
    },
  }),
  page({
    method: 'get',
    path: '/password',
    access: 'sysadmin',
    beforeOwnPassword: true,
    handle: () => passwordForm(),
  }),
  page({
    method: 'post',
    path: '/password',
    access: 'sysadmin',
    beforeOwnPassword: true,
    handle: ({ db, session, form, request, response }) =>
      submit(async () => {
        const change = validate(passwordTypedTwice, form);
        const token = await changePassword(
          db,
          session.user,
          change,
          request.ip,
          startConsoleSession,
        );
        keepSession(response, token);
        return { redirect: '/accounts?done=passwordChanged' };
      }, passwordForm),
  }),
];
