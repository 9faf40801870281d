import { credentials, passwordChange, refreshRequest } from '@runut/domain/account/account';
import { NO_CONTENT, ok, route } from '../http/route';
import { endSessionOf } from './queries';
import { changePassword, refresh, signIn } from './service';

export const authRoutes = [
  route({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: credentials,
    handle: async ({ db, body }) => ok(await signIn(db, body)),
  }),
  route({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshRequest,
    handle: async ({ db, body }) => ok(await refresh(db, body.refreshToken)),
  }),
  route({
    method: 'post',
    path: '/auth/logout',
    summary: 'End the session that a refresh token belongs to',
    access: 'public',
    body: refreshRequest,
    async handle({ db, body }) {
      await endSessionOf(db, body.refreshToken);
      return NO_CONTENT;
    },
  }),
  route({
    method: 'post',
    path: '/auth/password',
    summary: 'Change your password, which signs you out everywhere else',
    access: 'signedIn',
    body: passwordChange,
    handle: async ({ db, user, body }) => ok(await changePassword(db, user, body)),
  }),
];
