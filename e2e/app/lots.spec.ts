import { randomUUID } from 'node:crypto';
import { dayInRegion } from '@runut/domain/place/regions';
import { addLot, addOrchard, addPhoto, addShipment } from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';
import { recordLot, row } from '../support/grower';

const chip = (phone, name) => phone.page.getByRole('radio', { name }).click();

test('check 4: lot code sequence', async ({ server, openPhone }) => {
  const grower = await server.as('operator');
  const { shortId } = await addOrchard(grower, { name: 'Kebun Atas' });
  const lower = await addOrchard(grower, { name: 'Kebun Bawah', commodity: 'salak' });
  const phone = await openPhone(grower);
  const today = dayInRegion('ST', new Date()).replaceAll('-', '');
  const lots = row(phone, /-ST-\d{8}-/);

  await phone.tab('Lots');
  await expect(phone.text('No harvest lots')).toBeVisible();
  expect(await recordLot(phone, '93,5')).toBe(`DUR-ST-${today}-${shortId}-001`);
  await phone.tap('Back');
  expect(await recordLot(phone, '1.250,5')).toBe(`DUR-ST-${today}-${shortId}-002`);
  await phone.tap('Back');
  await expect(lots).toHaveText([/-002.*· 1,250\.5\skg/, /-001.*· 93\.5\skg/]);
  await phone.expectAccessible();

  await test.step('at 06:30 +08:00 on 15 September, the code has 0915', async () => {
    await phone.page.clock.setSystemTime(new Date('2025-09-15T06:30:00+08:00'));
    await phone.tap('New harvest lot');
    await phone.tap('Orchard: Kebun Atas');
    await row(phone, 'Kebun Bawah').click();
    await phone.fill({ 'Estimated weight': '1.250' });
    await phone.tap('Save lot');
    await expect(phone.text('This could mean 1250 or 1.25. Which is meant?')).toBeVisible();
    await phone.expectAccessible();
    await phone.tap('1250 kg');
    await phone.tap('Save lot');
    await expect(phone.text(new RegExp(`^SAL-ST-20250915-${lower.shortId}-001$`))).toBeVisible();
  });

  await test.step('a corrected date gives a new code', async () => {
    await phone.tap('Edit');
    await row(phone, 'Harvest date').click();
    await phone.page.locator('input[type=date]').fill('2025-09-14');
    await phone.tap('Done');
    await phone.tap('Save lot');
    await expect(phone.heading('Harvest lot')).toBeVisible();
    await expect(phone.text(`SAL-ST-20250914-${lower.shortId}-001`)).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('the list is filtered by date and by orchard', async () => {
    await chip(phone, 'This month');
    await expect(lots).toHaveText([/^SAL.*1,250\skg/]);
    await chip(phone, 'Today');
    await expect(phone.text('Nothing matches')).toBeVisible();
    await chip(phone, 'Any date');
    await phone.tap('All orchards');
    await phone.page.getByRole('dialog').getByText('Kebun Atas').click();
    await expect(lots).toHaveText([/^DUR/, /^DUR/]);
  });
});

test('a grower sees where a lot went and what is left of it', async ({ server, openPhone }) => {
  const team = await server.team();
  const lot = await addLot(team.grower, { estWeightKg: 500 });
  for (let count = 0; count < 20; count += 1) await addPhoto(team.grower, lot.id);
  for (const status of ['passed', 'submitted', 'draft']) {
    await addShipment(team, status, { lotIds: [lot.id] });
  }
  const phone = await openPhone(team.grower);

  await row(phone, 'Passed').click();
  await expect(row(phone, lot.lotCode)).toHaveText([/PT Buah Nusantara.*320\skg.*Passed/]);
  await chip(phone, 'All');
  await expect(row(phone, lot.lotCode)).toHaveCount(3);
  await expect(phone.page.getByText('Guangxi')).toHaveCount(0);
  await phone.expectAccessible();

  await row(phone, lot.lotCode).first().click();
  await expect(phone.text('Harvested500 kgClaimed640 kgOver by140 kg')).toBeVisible();
  await expect(phone.button('Delete lot')).toBeDisabled();
  await expect(phone.button('Add photo')).toBeDisabled();
  await expect(phone.text('A lot holds at most 20 photos.')).toBeVisible();

  await phone.tap('Edit');
  await phone.fill({ 'Estimated weight': '700' });
  await expect(row(phone, 'Harvest date')).toHaveCount(0);
  await phone.tap('Save lot');
  await expect(phone.text('Harvested700 kgClaimed640 kgLeft60 kg')).toBeVisible();

  await row(phone, 'Photo 1 of 20').click();
  await expect(phone.text('belongs to a shipment sent for QC and cannot be deleted')).toBeVisible();
  await expect(phone.button('Delete photo')).toHaveCount(0);
});

test('an officer reads an orchard and withdraws a lost photo', async ({ server, openPhone }) => {
  const { grower, officer } = await server.team();
  const lot = await addLot(grower);
  await grower.must('POST', `/lots/${lot.id}/expected-photos`, { id: randomUUID() });
  const arrived = await addPhoto(grower, lot.id);
  const phone = await openPhone(officer);
  const expectReadOnly = () => expect(row(phone, /^(New|Edit|Add|Delete)/)).toHaveCount(0);

  await phone.tab('Orchards');
  await row(phone, lot.gaccRegNo).click();
  await expect(phone.text('Siti Rahmawati')).toBeVisible();
  await expect(phone.text('7208015507800001')).toBeHidden();
  await phone.tap('Show ID number');
  await expect(phone.text('7208015507800001')).toBeVisible();
  await expectReadOnly();

  await row(phone, '1 harvest lot').click();
  await row(phone, lot.lotCode).click();
  await expect(row(phone, 'Photo 2 of 2')).toContainText('Not arrived');
  await expectReadOnly();
  await row(phone, 'Photo 1 of 2').click();
  await expect(phone.heading('Photo 1 of 2')).toBeVisible();
  await expectReadOnly();

  await phone.tap('Next photo');
  await phone.tap('Withdraw photo');
  await phone.tap('Withdraw');
  await expect(row(phone, 'Photo 1 of 1')).toBeVisible();
  await expect
    .poll(() => grower.must('GET', `/lots/${lot.id}/photos`))
    .toMatchObject({ items: [{ id: arrived.id }] });
});

test('a held lot stays, with its date and photos', async ({ server, openPhone }) => {
  const { grower, officer } = await server.team();
  const lot = await addLot(grower);
  await addPhoto(grower, lot.id);
  const hold = { targetKind: 'orchard', targetId: lot.orchardId, reason: 'Fruit fly' };
  await officer.must('POST', '/holds', hold);
  const phone = await openPhone(grower);

  await phone.tab('Lots');
  await row(phone, lot.lotCode).click();
  await expect(phone.button('Delete lot')).toBeDisabled();
  await phone.tap('Edit');
  await expect(phone.field('Estimated weight')).toBeVisible();
  await expect(row(phone, 'Harvest date')).toHaveCount(0);
  await phone.tap('Back');
  await row(phone, 'Photo 1 of 1').click();
  await expect(phone.text('A quarantine hold covers this.')).toBeVisible();
  await expect(phone.button('Delete photo')).toHaveCount(0);
});
