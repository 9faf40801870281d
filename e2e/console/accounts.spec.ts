import { expect, expectPage, follow, press, signIn, test } from './fixtures';

test('a sysadmin makes an account, whose holder must replace its password', async ({ page }) => {
  await expectPage(page, 'Everyone who can sign in');
  await follow(page, 'New account');
  await page.getByLabel('Full name').fill('Made Wirawan');
  await press(page, 'Create account');
  await expectPage(page, 'Fill this in.');

  await page.getByLabel('Email').fill('made@example.org');
  await page.getByLabel('Role').selectOption('System administrator');
  await page.getByLabel('Province').selectOption('Bali');
  await press(page, 'Create account');
  await expectPage(page, 'Shown only this once');
  const temporary = await page.getByRole('code').innerText();

  await press(page, 'Sign out');
  await signIn(page, 'made@example.org', 'a wrong guess');
  await expectPage(page, 'Account not found or wrong password');
  await signIn(page, 'made@example.org', temporary);
  await expectPage(page, 'Your password is temporary');
  await page.getByLabel('Current password').fill(temporary);
  await page.getByLabel('New password', { exact: true }).fill('durian runtuh 2026');
  await page.getByLabel('Repeat the new password').fill('durian runtuh 2026');
  await press(page, 'Change password');
  await expect(page.getByRole('status')).toHaveText('Your password is changed.');
  expect(await page.evaluate(() => document.cookie)).toBe('');
});

test('in Indonesian, an account is found, moved and deactivated, and the trail tells of it', async ({
  page,
  server,
}) => {
  const grower = await server.as('operator', 'ST', { fullName: 'Siti Rahmawati' });
  await follow(page, 'Bahasa Indonesia');
  await page.getByLabel('Nama atau email').fill('sitti');
  await press(page, 'Cari');
  await expectPage(page, 'Tidak ada akun yang cocok');
  await follow(page, 'Hapus pencarian');
  await follow(page, 'Siti Rahmawati');

  await page.getByLabel('Provinsi').selectOption('Gorontalo');
  await press(page, 'Simpan perubahan');
  await expectPage(page, 'Perubahan telah disimpan');
  await press(page, 'Nonaktifkan');
  await expectPage(page, 'Nonaktifkan Siti Rahmawati?');
  await press(page.getByRole('dialog'), 'Nonaktifkan');
  await expect(page.getByRole('status')).toHaveText('Akun telah dinonaktifkan.');
  expect((await grower.get('/orchards')).status).toBe(401);

  await follow(page, 'Riwayat akun ini');
  await expectPage(page, 'Dewi Anggraini mengubah akun');
  await expect(page.getByRole('row', { name: 'Provinsi Sulawesi Tengah Gorontalo' })).toBeVisible();

  await page.goto(`${server.url}/admin/nowhere`);
  await expectPage(page, 'Halaman tidak ditemukan');
});
