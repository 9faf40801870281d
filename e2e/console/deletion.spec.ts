import { addOrchard, addShipment } from '@runut/server/test/records';
import { expect, expectPage, follow, press, test } from './fixtures';

test('a deletion request shows what goes and what stays, and is then completed', async ({
  page,
  server,
}) => {
  const team = await server.team();
  const { fullName } = team.grower.user;
  await addShipment(team, 'passed');
  await addOrchard(team.grower, { name: 'Kebun Sisa' });
  await team.grower.must('POST', '/deletion-requests');

  await follow(page, 'Deletion requests');
  await expectPage(page, fullName);
  await follow(page, fullName);
  await expectPage(page, 'What goes');
  await expect(page.getByRole('region', { name: 'What goes' })).toContainText('Kebun Sisa');
  await expect(page.getByRole('region', { name: 'What stays' })).toContainText(
    'Kebun Lembah Hijau',
  );

  await page.getByLabel('I understand that this cannot be undone').check();
  await press(page, 'Erase this person’s data');
  await expectPage(page, 'The data has been erased');
  const { items } = await team.officer.must('GET', '/orchards');
  expect(items).toMatchObject([{ name: 'Kebun Lembah Hijau', ownerName: '' }]);

  await follow(page, 'Audit trail');
  await expectPage(page, 'Erased account created the orchard');
  await expect(page.getByRole('main')).not.toContainText(fullName);
});
