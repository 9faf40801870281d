import { accountsCsv, ORCHARD_HEADINGS, orchardRow, xlsxOf } from '@runut/server/test/import/files';
import { expect, expectPage, follow, press, test } from './fixtures';

async function check(page, file) {
  await page.getByLabel('CSV or XLSX file').setInputFiles(file);
  await press(page, 'Check the file');
}

const fileOf = (content) => ({
  name: 'daftar',
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), follow(page, name)]);
  return file.path();
}

test('accounts go from a corrected file, through progress, to a sheet that opens once', async ({
  page,
  server,
}) => {
  await follow(page, 'Import');
  await check(page, await download(page, 'Download the template'));
  await expectPage(page, 'There are no rows below the headings');
  await check(page, fileOf(accountsCsv(['ayu@example.org', 'ketut'])));
  await expectPage(page, '1 problem to correct');
  await expect(page.getByRole('row', { name: '3 B · Email ketut Enter an email' })).toBeVisible();

  await check(page, fileOf(accountsCsv(['ayu@example.org', 'ketut@example.org'])));
  // Holds the import at its last step, so that its progress can be seen.
  const gate = await server.db.pool.connect();
  try {
    await gate.query('BEGIN; LOCK audit_log IN SHARE MODE');
    await press(page, 'Import 2 accounts');
    await expectPage(page, '2 of 2 rows');
  } finally {
    gate.release(true);
  }
  await expectPage(page, '2 accounts added');
  const result = page.url();

  await press(page, 'Open the password sheet');
  await expectPage(page, 'ketut@example.org');
  const login = {
    email: 'ketut@example.org',
    password: await page.getByRole('code').last().innerText(),
  };
  expect((await server.stranger.post('/auth/login', login)).status).toBe(200);
  const sheet = await download(page, 'Save as XLSX');

  await page.goto(result);
  await expect(page.getByText('The passwords have been shown')).toBeVisible();
  await follow(page, 'Import another file');
  await check(page, sheet);
  await expectPage(page, 'Runut already has every row');
});

test('orchards go from a workbook to their operator', async ({ page, server }) => {
  const grower = await server.as('operator');
  await follow(page, 'Import');
  await follow(page, 'Orchards');
  await expectPage(page, 'Owner ID number');
  await check(
    page,
    fileOf(await xlsxOf([ORCHARD_HEADINGS, orchardRow('ID-ST-0001', grower.user.email)])),
  );
  await expectPage(page, 'Every row is in order');
  await press(page, 'Import 1 orchard');
  await expect(page.getByText('1 orchard added')).toBeVisible();
  expect((await grower.must('GET', '/orchards')).items).toMatchObject([
    { gaccRegNo: 'ID-ST-0001' },
  ]);
});
