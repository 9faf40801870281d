import { credentials, passwordChange, refreshRequest } from '@runut/domain/account/account';
import { NO_CONTENT, ok, route } from '../http/route';
import { endSessionOf } from './queries';
import { signedInReply, tokensReply } from './replies';
import { changePassword, refresh, signIn, startSession } from './service';

export const authRoutes = [
  route({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: credentials,
    reply: signedInReply,
    refusals: ['wrong_credentials', 'too_many_attempts'],
    handle: async ({ db, body, request }) => ok(await signIn(db, body, request.ip, startSession)),
  }),
  route({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshRequest,
    reply: tokensReply,
    refusals: ['signed_out'],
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
    reply: signedInReply,
    refusals: ['too_many_attempts'],
    handle: async ({ db, user, body, request }) =>
      ok(await changePassword(db, user, body, request.ip, startSession)),
  }),
];
