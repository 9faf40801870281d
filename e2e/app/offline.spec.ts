import { addOrchard } from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';
import { ALLOWED, recordLot, registerOrchard, row, takePhoto } from '../support/grower';

async function restart(phone) {
  await phone.page.reload();
  await expect(phone.button('Sync now')).toBeVisible();
}

test('work made offline under a taken GACC number outlasts a restart, and arrives once corrected', async ({
  server,
  openPhone,
}) => {
  const { gaccRegNo } = await addOrchard(await server.as('operator'));
  const grower = await server.as('operator');
  const phone = await openPhone(grower, { conditions: ALLOWED });
  await expect(phone.text(/^Last synced/)).toBeVisible();

  await phone.set({ offline: true });
  await registerOrchard(phone, { gaccRegNo });
  const provisional = await recordLot(phone);
  await takePhoto(phone);
  await restart(phone);
  await expect(phone.text('3 pending uploads')).toBeVisible();
  await expect(phone.text('No connection. Your work is safe on this phone.')).toBeVisible();

  await phone.set({ offline: false });
  await expect(phone.text('1 needs your attention')).toBeVisible();
  await phone.expectAccessible();
  await phone.tab('Lots');
  await row(phone, provisional).click();
  await expect(phone.text('Another orchard already has this GACC number.')).toBeVisible();
  await phone.tap('Open the queue');
  await expect(phone.text('Another orchard already has this GACC number.')).toBeVisible();
  await expect(phone.page.getByText('Waits for a failed item')).toHaveCount(2);
  await phone.expectAccessible();

  await phone.tap('Discard');
  await expect(
    phone.text(`• New harvest lot: ${provisional} • Harvest photo: ${provisional}`),
  ).toBeVisible();
  await phone.tap('Cancel');

  await phone.tap('Correct');
  await expect(phone.field('GACC registration number')).toBeFocused();
  await expect(phone.text('Another orchard already has this GACC number.')).toBeVisible();
  await phone.fill({ 'GACC registration number': 'ID-ST-OR-000777' });
  await phone.tap('Save orchard');
  await expect(phone.text('Nothing is waiting to be sent')).toBeVisible();
  const [lot] = (await grower.must('GET', '/lots')).items;
  expect(lot).toMatchObject({
    gaccRegNo: 'ID-ST-OR-000777',
    lotCode: provisional.replace(/-P$/, ''),
  });
  const photos = await grower.must('GET', `/lots/${lot.id}/photos`);
  expect(photos.items).toMatchObject([{ uploadState: 'done', stampedCode: provisional }]);
});

test('the user chooses between clashing edits, retries one failed item and discards another', async ({
  server,
  openPhone,
}) => {
  const [grower, neighbour] = [await server.as('operator'), await server.as('operator')];
  const [orchard, taken] = [await addOrchard(grower), await addOrchard(neighbour)];
  const phone = await openPhone(grower, { conditions: ALLOWED });
  await expect(phone.text(/^Last synced/)).toBeVisible();

  await phone.set({ offline: true });
  await registerOrchard(phone, { name: 'Kebun Kedua', gaccRegNo: taken.gaccRegNo });
  await phone.tap('Back');
  await row(phone, orchard.name).click();
  await phone.tap('Edit');
  await phone.fill({ 'Orchard name': 'Kebun Saya', Area: '4', 'Owner name': 'Dewi Lestari' });
  await phone.tap('Save orchard');
  const lotCode = await recordLot(phone);
  await restart(phone);
  await phone.tap('See queue');
  await phone.tap(`Discard: New harvest lot, ${lotCode}`);
  await phone.tap('Discard');
  await expect(phone.text(lotCode)).toBeHidden();

  await grower.must('PATCH', `/orchards/${orchard.id}`, { name: 'Kebun Kami', areaHa: 3 });
  await phone.set({ offline: false });
  await phone.tap('Choose values');
  await expect(phone.button('Save choices')).toBeDisabled();
  await phone.page.getByRole('radio', { name: 'Kebun Saya' }).click();
  await phone.page.getByRole('radio', { name: '3 ha' }).click();
  await phone.expectAccessible();
  await phone.tap('Save choices');

  await neighbour.must('DELETE', `/orchards/${taken.id}`);
  await phone.tap('Retry');
  await expect(phone.text('Nothing is waiting to be sent')).toBeVisible();
  expect((await grower.must('GET', '/orchards')).items).toMatchObject([
    { name: 'Kebun Kedua' },
    { name: 'Kebun Saya', areaHa: 3, ownerName: 'Dewi Lestari' },
  ]);
  expect((await grower.must('GET', '/lots')).items).toEqual([]);
});
