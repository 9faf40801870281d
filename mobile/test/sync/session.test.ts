import { beforeEach, expect, test } from 'vitest';
import { atReply, isPull, serverSays } from '../support/faults';
import { usePhonesOnServer } from '../support/phones';
import { saveLot, saveOrchard } from '../support/work';

const { server, openPhone } = usePhonesOnServer();
let grower, phone, orchard;

beforeEach(async () => {
  grower = await server.as('operator', 'ST', { mustChangePassword: true });
  phone = await openPhone(grower);
  orchard = await saveOrchard(phone);
  await phone.rest();
});

/** Gives, once the server has answered the next such call, the function that lets the reply arrive. */
const holdReply = (matches) =>
  new Promise((resolve) => phone.server.next(matches, atReply(resolve)));
const changePassword = () =>
  phone.auth.changePassword({ currentPassword: grower.password, newPassword: 'a new password' });

test('a sign-out stops the queue after the write that is under way', async () => {
  await phone.setOnline(false);
  for (let count = 0; count < 3; count += 1) await saveLot(phone, orchard);
  const calls = [];
  phone.diesAt = (name) => {
    if (['push', 'pull'].includes(name)) calls.push(name);
    if (name === 'push') void phone.auth.signOut();
  };
  await phone.setOnline(true);
  await phone.wait(3_600_000);
  expect(calls.slice(calls.indexOf('push'))).toEqual(['push']);

  phone.diesAt = undefined;
  await phone.restart();
  expect(phone.session).toBeUndefined();
  await phone.signIn(grower);
  await phone.rest();
  expect((await phone.all('lots')).map(({ syncState }) => syncState)).toEqual(
    Array(3).fill('synced'),
  );
});

test('only the server’s refusal of the refresh token ends a sign-in, and the queue is kept', async () => {
  await server.query('DELETE FROM sessions WHERE user_id = $1', [grower.user.id]);
  for (const fault of [serverSays(500, 'server_fault'), serverSays(400, 'unreadable_request')])
    phone.server.next((call) => call === 'POST /auth/refresh', fault);
  await saveLot(phone, orchard);
  expect(await phone.states()).toEqual(['waiting']);

  await phone.sync();
  expect(phone.session).toBeUndefined();
  await phone.signIn(grower);
  await phone.rest();
  expect(await phone.all('lots')).toMatchObject([{ syncState: 'synced' }]);
});

test('a sync that meets the old tokens’ end during a password change does not sign the user out', async () => {
  const reply = holdReply((call) => call === 'POST /auth/password');
  const changing = changePassword();
  const arrive = await reply;
  await phone.session.sync.now();
  arrive();
  await changing;
  await phone.sync();
  expect(phone.statuses.at(-1).failure).toBeNull();
});

test('a page from before a password change does not ask for another', async () => {
  const reply = holdReply(isPull);
  const syncing = phone.session.sync.now();
  const arrive = await reply;
  await changePassword();
  arrive();
  await syncing;
  expect(phone.session.user.mustChangePassword).toBe(false);
});
