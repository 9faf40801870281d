import { addLot, addOrchard } from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';
import { ALLOWED, expectGps, fillOrchard, row } from '../support/grower';

const HERE = { lat: -0.812345, lng: 120.176543, accuracyM: 8, locationSource: 'gps' };

const orchardsOf = async (grower) => (await grower.must('GET', '/orchards')).items;

async function save(phone) {
  await phone.tap('Save orchard');
  await expect(phone.heading('Orchard')).toBeVisible();
}

test('check 2: first orchard', async ({ server, openPhone }) => {
  const grower = await server.as('operator');
  const phone = await openPhone(grower);
  const expectStored = (values) => expect.poll(() => orchardsOf(grower)).toMatchObject([values]);

  await phone.tab('Orchards');
  await expect(phone.text('No orchards yet — add your first')).toBeVisible();
  await phone.tap('New orchard');
  await fillOrchard(phone, { gaccRegNo: ' id–st–or–000123 ' });
  await phone.tap('Save orchard');
  await expect(phone.text('Capture the location, or enter its coordinates.')).toBeInViewport();

  await phone.tap('Capture location');
  await expect(phone.heading('Why Runut needs location')).toBeVisible();
  await expectGps(phone, 'off');
  await phone.tap('Continue');
  await expect(phone.text('-0.812345, 120.176543')).toBeVisible();
  await expect(phone.text('GPS ±8 m')).toBeVisible();
  await expectGps(phone, 'off');
  await phone.expectAccessible();
  await save(phone);
  await phone.expectAccessible();
  await expectStored({ ...HERE, areaHa: 2.5, ownerIdNo: '7208015507800001' });

  await phone.tap('Back');
  await expect(row(phone, 'Kebun Lembah Hijau')).toContainText('ID-ST-OR-000123');
  await phone.expectAccessible();
  await row(phone, 'Kebun Lembah Hijau').click();

  await test.step('renamed from 30 km away, it stays where it is', async () => {
    await phone.set({ lat: HERE.lat + 0.27 });
    await phone.tap('Edit');
    await phone.fill({ 'Orchard name': 'Kebun Bukit' });
    await save(phone);
    await expectStored({ ...HERE, name: 'Kebun Bukit' });
  });

  await test.step('a poor fix is taken only on request, and is flagged', async () => {
    await phone.set({ lat: HERE.lat, accuracyM: 120 });
    await phone.tap('Edit');
    await phone.tap('Capture location');
    await expect(phone.text('Accuracy is only ±120 m')).toBeVisible();
    await phone.tap('Use anyway');
    await save(phone);
    await expect(phone.text('Low accuracy')).toBeVisible();
    await expectStored({ ...HERE, accuracyM: 120 });
  });

  await test.step('dragging the pin sets the place by hand', async () => {
    await phone.tap('Edit');
    const pin = phone.page.getByRole('img', { name: 'Map pin' });
    await expect(phone.text('Hold and drag the pin')).toBeVisible();
    await pin.hover();
    const { x, y } = await pin.boundingBox();
    await phone.page.mouse.down();
    await phone.page.mouse.move(x + 24 + 50, y + 24 + 30, { steps: 3 });
    await phone.page.mouse.up();
    await expect(phone.text('Set by hand')).toBeVisible();
    await save(phone);
    await expectStored({
      lat: expect.closeTo(HERE.lat - 0.0003, 4),
      lng: expect.closeTo(HERE.lng + 0.0005, 4),
      accuracyM: null,
      locationSource: 'manual',
    });
  });

  await test.step('without lots it can be deleted', async () => {
    await phone.tap('Delete orchard');
    await phone.tap('Delete');
    await expect(phone.text('No orchards yet — add your first')).toBeVisible();
  });
});

test('check 3: duplicate GACC number', async ({ server, openPhone }) => {
  const grower = await server.as('operator');
  await addOrchard(grower, { gaccRegNo: 'ID-OR-MINE' });
  await addOrchard(await server.as('operator'), { gaccRegNo: 'ID-OR-THEIRS' });
  const conditions = { locationPermission: 'denied', hasMapKey: false };
  const phone = await openPhone(grower, { conditions });
  await phone.tab('Orchards');
  await phone.tap('New orchard');
  await fillOrchard(phone, { name: 'Kebun Kedua' });

  await test.step('with no permission and no map, the place is typed', async () => {
    await phone.tap('Capture location');
    await expect(phone.button('Open settings')).toBeVisible();
    await phone.tap('Enter coordinates');
    await phone.fill({ Latitude: '95', Longitude: '120,175' });
    await phone.tap('Use these coordinates');
    await expect(phone.text('This must be at most 90.')).toBeVisible();
    await phone.fill({ Latitude: `0°48'45" LS 120°10'30" BT` });
    await expect(phone.text('0.812500° south, 120.175000° east')).toBeVisible();
    await phone.expectAccessible();
    await phone.tap('Use these coordinates');
  });

  const refusal = phone.text('Another orchard already has this GACC number.');
  for (const taken of ['id-or-mine', 'ID-OR-THEIRS']) {
    await phone.fill({ 'GACC registration number': taken });
    await expect(refusal).toBeHidden();
    await phone.tap('Save orchard');
    await expect(refusal).toBeVisible();
    await expect(phone.field('GACC registration number')).toBeFocused();
    expect(await orchardsOf(grower)).toHaveLength(1);
  }

  await phone.fill({ 'GACC registration number': 'ID-OR-FREE' });
  await save(phone);
  await expect
    .poll(() => orchardsOf(grower))
    .toContainEqual(
      expect.objectContaining({ name: 'Kebun Kedua', lat: -0.8125, locationSource: 'manual' }),
    );
});

test('check 11: role visibility', async ({ server, openPhone }) => {
  const [a, b] = [await server.as('operator'), await server.as('operator')];
  const own = await addLot(a, { orchardId: (await addOrchard(a, { name: 'Kebun Ani' })).id });
  const others = await addLot(b, { orchardId: (await addOrchard(b, { name: 'Kebun Bayu' })).id });
  const phone = await openPhone(a, { conditions: ALLOWED });

  await phone.tab('Lots');
  await expect(row(phone, own.lotCode)).toBeVisible();
  await expect(row(phone, others.lotCode)).toHaveCount(0);

  await phone.tab('Orchards');
  await expect(row(phone, 'Kebun')).toHaveText([/Kebun Ani/]);
  await phone.page.getByRole('searchbox').fill(others.gaccRegNo);
  await expect(phone.text('Nothing matches')).toBeVisible();
  await phone.page.getByRole('searchbox').fill(own.gaccRegNo.toLowerCase());
  await row(phone, 'Kebun Ani').click();
  await expect(phone.text('An orchard with harvest lots cannot be deleted.')).toBeVisible();
  await expect(phone.button('Delete orchard')).toBeDisabled();
});
