import { expect, test } from '../support/fixtures';

test('check 1: sign-in refused', async ({ server, openPhone }) => {
  const grower = await server.as('operator');
  const phone = await openPhone({ ...grower, password: 'not the password' });
  await expect(phone.text('Account not found or wrong password')).toBeVisible();
  await expect(phone.text('Contact your administrator')).toBeVisible();
  await phone.expectAccessible();

  await phone.signIn(grower);
  await expect(phone.button('Sync now')).toBeVisible();
});
