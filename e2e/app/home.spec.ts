import { dayInRegion } from '@runut/domain/place/regions';
import { addLot, addShipment } from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';

/** One orchard with a lot of today and an old one, and a passed and a submitted shipment. */
async function season(server) {
  const team = await server.team();
  const harvestDate = dayInRegion('ST', new Date());
  const lot = await addLot(team.grower, { harvestDate, estWeightKg: 1250 });
  const old = await addLot(team.grower, { orchardId: lot.orchardId, harvestDate: '2025-03-01' });
  const { packingHouseId } = await addShipment(team, 'passed', { lotIds: [lot.id, old.id] });
  const waiting = { packingHouseId, lotIds: [lot.id], containerNo: 'MSKU9070323' };
  await addShipment(team, 'submitted', waiting);
  return { ...team, lot, old };
}

test('a grower’s Home counts their work, and each count opens its list', async ({
  server,
  openPhone,
}) => {
  const { grower, officer, lot, old } = await season(server);
  const phone = await openPhone(grower);
  await expect(phone.page.getByRole('img', { name: /: 1,250 kg$/ })).toBeVisible();
  await expect(phone.text('in force')).toBeHidden();
  await phone.expectAccessible();

  await phone.tap('1 Lots this month');
  await expect(phone.text(lot.lotCode)).toBeVisible();
  await expect(phone.text(old.lotCode)).toBeHidden();
  await phone.tab('Home');
  await phone.tap('1 Orchards');
  await expect(phone.text(lot.gaccRegNo)).toBeVisible();
  await phone.tab('Home');
  await phone.tap('1 Passed');
  await expect(phone.text('PT Buah Nusantara')).toBeVisible();
  await phone.tap('Back');

  await officer.must('POST', '/holds', { targetKind: 'lot', targetId: lot.id, reason: 'Kutu' });
  await phone.tap('Sync now');
  await phone.tap('1 hold in force');
  await expect(phone.text('Kutu')).toBeVisible();
});

test('an officer’s Home leads to what awaits QC, and to every list without a tab', async ({
  server,
  openPhone,
}) => {
  const { officer } = await season(server);
  const phone = await openPhone(officer);
  await phone.tap('Review shipments');
  await expect(phone.text('MSKU 907032 3')).toBeVisible();
  await expect(phone.text('CSQU 305438 3')).toBeHidden();
  await phone.tab('Home');
  await phone.expectAccessible();

  for (const [tile, screen] of [
    ['1 Lots this month', /lots$/i],
    ['1 Packing houses', 'Packing houses'],
    ['0 Holds in force', 'Holds'],
    [/^Trace/, 'Trace'],
  ]) {
    await phone.tap(tile);
    await expect(phone.heading(screen)).toBeVisible();
    await phone.tap('Back');
  }
});

test('a new packer’s Home starts with the packing house', async ({ server, openPhone }) => {
  const team = await server.team();
  const phone = await openPhone(team.packer);
  await expect(phone.button('Add your packing house')).toBeVisible();
  await expect(phone.text('No shipments yet.')).toBeVisible();
  await phone.expectAccessible();

  await addShipment(team, 'returned');
  await phone.tap('Sync now');
  await expect(phone.button('New shipment')).toBeVisible();
  await phone.tap('1 Returned');
  await expect(phone.text('CSQU 305438 3')).toBeVisible();
});
