import { addOrchard } from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';

const OWN_PASSWORD = 'montong matang pohon';

test('check 1: sign-in refused', async ({ server, openPhone }) => {
  const grower = await server.as('operator');
  const phone = await openPhone({ ...grower, password: 'not the password' });
  await expect(phone.text('Account not found or wrong password')).toBeVisible();
  await expect(phone.text('Contact your administrator')).toBeVisible();
  await phone.expectAccessible();

  await phone.set({ offline: true });
  await phone.signIn(grower);
  await expect(phone.text(/try again/i)).toBeVisible();

  await phone.set({ offline: false });
  await phone.tap('Sign in');
  await expect(phone.button('Sync now')).toBeVisible();
});

test('a temporary password opens nothing until it is changed, and a sysadmin is sent to the console', async ({
  server,
  openPhone,
}) => {
  const grower = await server.as('operator', 'ST', { mustChangePassword: true });
  const phone = await openPhone(grower);
  await expect(phone.heading('Choose your own password')).toBeVisible();
  await phone.page.reload();

  await phone.fill({
    'Temporary password': grower.password,
    'New password': 'short',
    'New password again': 'shirt',
  });
  await phone.tap('Save password');
  await expect(phone.text('Use at least 8 characters.')).toBeVisible();
  await expect(phone.text('This differs from the new password.')).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await phone.expectAccessible();

  await phone.fill({ 'New password': OWN_PASSWORD, 'New password again': OWN_PASSWORD });
  await phone.tap('Save password');
  await phone.tab('Profile');
  const signIn = (password) =>
    server.stranger.post('/auth/login', { email: grower.user.email, password });
  expect((await signIn(grower.password)).status).toBe(401);
  expect((await signIn(OWN_PASSWORD)).body.user.mustChangePassword).toBe(false);

  await phone.tap('Sign out');
  await expect(phone.text('All your work has reached the server.')).toBeVisible();
  await phone.tap('Sign out');
  await phone.signIn(await server.as('sysadmin'));
  await expect(phone.text(`${server.url}/admin`)).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await phone.expectAccessible();
  const opened = phone.page.context().waitForEvent('page');
  await phone.tap('Open the console');
  await expect(await opened).toHaveURL(/\/admin\/sign-in/);
});

test('unsent work outlasts a sign-out and an expired session', async ({ server, openPhone }) => {
  const grower = await server.as('operator');
  const orchard = await addOrchard(grower);
  const phone = await openPhone(grower);
  await phone.page.route('**/orchards/*', (route) => route.abort());
  await phone.tab('Orchards');
  await phone.text(orchard.name).click();
  await phone.tap('Edit');
  await phone.fill({ 'Orchard name': 'Kebun Baru' });
  await phone.tap('Save orchard');
  await expect(phone.button('Edit')).toBeVisible();
  await phone.tap('Back');

  await phone.tab('Profile');
  await phone.tap('Sign out');
  await expect(phone.text('1 item has not been sent yet. It is kept on this phone')).toBeVisible();
  await phone.tap('Sign out');
  await phone.signIn(grower);
  await expect(phone.text('1 pending upload')).toBeVisible();

  // A password changed on another phone ends this one's session.
  const change = { currentPassword: grower.password, newPassword: OWN_PASSWORD };
  await grower.must('POST', '/auth/password', change);
  await phone.page.unrouteAll();
  await phone.page.reload();
  await expect(phone.text('Your session has ended')).toBeVisible();

  await phone.signIn({ ...grower, password: OWN_PASSWORD });
  const officer = await server.as('officer');
  await expect
    .poll(async () => (await officer.must('GET', `/orchards/${orchard.id}`)).name)
    .toBe('Kebun Baru');
});

test('the app starts in the phone’s language, and keeps the one that is chosen', async ({
  server,
  openPhone,
}) => {
  const grower = await server.as('operator', 'ST', { fullName: 'Siti' });
  const phone = await openPhone({ ...grower, password: 'salah' }, { locale: 'id-ID' });
  const speak = (name) => phone.page.getByRole('radio', { name }).click();
  await expect(phone.text('Akun tidak ditemukan atau kata sandi salah')).toBeVisible();
  await speak('English');
  await expect(phone.text('Account not found or wrong password')).toBeVisible();

  await phone.signIn(grower);
  await expect(phone.heading('Hello, Siti')).toBeVisible();
  await phone.tab('Profile');
  await speak('Indonesia');
  await expect(phone.button('Minta penghapusan data')).toBeVisible();
  await speak('中文');
  await expect(phone.text('中苏拉威西省')).toBeVisible();

  await phone.page.reload();
  await expect(phone.heading('您好，Siti')).toBeVisible();
});
