import { expect, test } from '../support/fixtures';

test('a user reads the privacy notice, changes their password and asks for deletion', async ({
  server,
  openPhone,
}) => {
  const grower = await server.as('operator', 'ST', { fullName: 'Siti Rahmawati' });
  const requests = async () => (await grower.must('GET', '/deletion-requests')).items;
  const phone = await openPhone(grower);
  await phone.tab('Profile');
  for (const fact of ['Siti Rahmawati', 'Orchard operator', 'Sulawesi Tengah']) {
    await expect(phone.text(fact)).toBeVisible();
  }
  await phone.expectAccessible();

  await phone.tap('Privacy notice');
  await expect(phone.text('Nothing is read in the background.')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Back');

  await phone.set({ offline: true });
  await phone.tap('Request data deletion');
  await expect(phone.text('Sending a request needs a connection.')).toBeVisible();
  await expect(phone.text('Owner names, ID numbers and notes')).toBeVisible();
  await expect(phone.text('Labels already issued')).toBeVisible();
  await phone.expectAccessible();
  await phone.set({ offline: false });
  await phone.tap('Request data deletion');
  await phone.tap('Cancel');
  expect(await requests()).toEqual([]);
  await phone.tap('Request data deletion');
  await phone.tap('Send request');
  await expect(phone.text('Request received on')).toBeVisible();
  expect(await requests()).toMatchObject([{ userId: grower.user.id, status: 'open' }]);
  await phone.tap('Back');

  const password = 'montong matang pohon';
  await phone.tap('Change password');
  await phone.fill({
    'Current password': 'not this one',
    'New password': password,
    'New password again': password,
  });
  await phone.tap('Save password');
  await expect(phone.text('This is not your current password.')).toBeVisible();
  await phone.expectAccessible();
  await phone.fill({ 'Current password': grower.password });
  await phone.tap('Save password');
  await expect(phone.heading('Profile')).toBeVisible();
  await server.stranger.must('POST', '/auth/login', { email: grower.user.email, password });

  // This phone is still signed in, and the request is remembered.
  await phone.tap('Request data deletion');
  await expect(phone.text('Request received on')).toBeVisible();
});
