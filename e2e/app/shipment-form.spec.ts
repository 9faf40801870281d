import {
  addHouse as arrangeHouse,
  addLot,
  addOrchard,
  addShipment,
} from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';
import { addHouse, fillShipment, statusOf } from '../support/packer';

const storedShipments = async (packer) => (await packer.must('GET', '/shipments')).items;

test('check 8: container check digit', async ({ server, openPhone }) => {
  const { grower, packer } = await server.team();
  const { lotCode, id: lotId } = await addLot(grower);
  const phone = await openPhone(packer);
  await phone.tab('Shipments');
  await expect(phone.text('No shipments yet')).toBeVisible();
  await phone.tap('New shipment');
  await expect(phone.text('Add your packing house first')).toBeVisible();
  await phone.tap('New packing house');
  await phone.tap('Save packing house');
  await expect(phone.field('Name')).toBeFocused();
  await phone.page.keyboard.press('Enter');
  await expect(phone.field('Registration number')).toBeFocused();
  await phone.expectAccessible();
  await phone.tap('Back');
  await phone.tap('Back');
  await addHouse(phone);
  await expect(phone.text('KEMTAN RI PH-72-08-0001-0126')).toBeVisible();
  await phone.expectAccessible();

  await fillShipment(phone, [{ lotCode, boxes: 12, netWeightKg: '93,5' }], {
    'Container number': 'CSQ30543831',
  });
  await phone.tap('Save shipment');
  await expect(phone.text('Use 4 letters, then 7 digits')).toBeVisible();
  await expect(phone.field('Container number')).toBeFocused();
  expect(await storedShipments(packer)).toEqual([]);

  await phone.fill({ 'Container number': 'csqu 305438-3' });
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await phone.fill({ 'Container number': 'csqu 305438-4' });
  await expect(phone.text('This number should end in 3.')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Save shipment');
  await expect(statusOf(phone)).toHaveText(['Draft']);
  expect(await storedShipments(packer)).toMatchObject([
    {
      containerNo: 'CSQU3054384',
      buyerCountry: 'CN',
      totalBoxes: 12,
      lots: [{ lotId, netWeightKg: 93.5 }],
    },
  ]);

  await phone.tap(/^PT Buah Nusantara/);
  await expect(phone.text('A packing house with shipments cannot be deleted.')).toBeVisible();
  await expect(phone.button('Delete packing house')).toBeDisabled();
  await phone.expectAccessible();
  await phone.tap('Back');
  await phone.button('Delete shipment').dblclick();
  await phone.tap('Delete');
  await expect(phone.text('No shipments yet')).toBeVisible();
  await expect.poll(() => storedShipments(packer)).toEqual([]);

  await phone.tab('Houses');
  await phone.tap(/^PT Buah Nusantara/);
  await phone.tap('Edit');
  await phone.fill({ 'Contact name': 'Dewi Lestari' });
  await phone.tap('Save packing house');
  await expect(phone.text('Dewi Lestari')).toBeVisible();
  await phone.tap('Delete packing house');
  await phone.tap('Delete');
  await expect(phone.text('No packing houses yet')).toBeVisible();
});

test('a container of 100 lots is filled in from one number', async ({ server, openPhone }) => {
  const team = await server.team();
  const { id: packingHouseId } = await arrangeHouse(team.packer);
  const { id: orchardId } = await addOrchard(team.grower);
  const lots = [];
  while (lots.length < 100)
    lots.unshift(await addLot(team.grower, { orchardId, estWeightKg: 200 }));
  const last = lots.at(-1);
  const held = await addLot(team.grower, { orchardId });
  await team.officer.must('POST', '/holds', {
    targetKind: 'lot',
    targetId: held.id,
    reason: 'Fruit fly',
  });
  await addLot(team.grower, {
    orchardId: (await addOrchard(team.grower, { name: 'Tepi Sungai' })).id,
  });
  await addShipment(team, 'submitted', {
    packingHouseId,
    containerNo: 'MSKU9070323',
    lots: [{ lotId: last.id, boxes: 15, netWeightKg: 117 }],
  });

  const phone = await openPhone(team.packer);
  await fillShipment(phone, []);
  await phone.tap('Save shipment');
  await expect(phone.text('Choose at least one lot.')).toBeVisible();
  await phone.tap('Choose lots');
  const search = phone.page.getByRole('searchbox');
  await search.fill(last.lotCode.toLowerCase());
  await expect(phone.page.getByRole('checkbox')).toHaveText([/200\skg.*117\skg.*83\skg/]);
  await phone.expectAccessible();
  await phone.page.getByRole('checkbox').click();
  await phone.tap('Undo these choices');
  await search.fill('lembah');
  for (const count of [39, 40, 21]) await phone.tap(`Choose ${count} with weight left`);
  await expect(phone.text('19,883 kg left')).toBeVisible();
  await search.fill(held.lotCode);
  await phone.page.getByRole('checkbox', { name: held.lotCode }).click();
  await phone.tap('Done');
  await phone.tap('1 on hold');
  await phone.tap(`Remove ${held.lotCode}`);

  await phone.tap('100 to fill in');
  await phone.tap('Quick fill');
  await phone.fill({ 'Net weight of one box': '8' });
  // A stray tap beside the dialog.
  await phone.page.mouse.click(5, 5);
  await phone.tap('Fill in');
  await expect(phone.text('2,485 boxes · 19,880 kg')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await phone.tap('Go on to the next lots');
  await expect(phone.field(`Boxes, ${lots[10].lotCode}`)).toBeFocused();
  const weight = phone.field(`Net weight, ${lots[12].lotCode}`);
  await weight.fill('1.250');
  await phone.tap('Previous lots');
  await phone.tap('Save shipment');
  await expect(weight).toBeFocused();
  await phone.tap('1250 kg');
  await expect(phone.text('This takes the lot 1,050 kg over its estimate.')).toBeVisible();
  await phone.tap('Next lots');
  await phone.tap('1 lot over its estimate');
  await expect(phone.field(`Boxes, ${lots[12].lotCode}`)).toBeFocused();

  await team.grower.must('DELETE', `/lots/${lots[11].id}`);
  await phone.tap('Previous lots');
  await phone.tap('Save shipment');
  await expect(phone.text('A chosen lot was deleted')).toBeVisible();
  await phone.button('Remove Deleted lot').dblclick();
  await expect(phone.text('2,460 boxes · 20,730 kg')).toBeVisible();
  await phone.tap('Save shipment');

  await phone.tap('See all 99 lots');
  await search.fill('2455');
  await expect(phone.text(last.lotCode)).toBeVisible();
  await expect(phone.text('10 boxes · 80 kg')).toBeVisible();
  await phone.expectAccessible();
  const saved = (await storedShipments(team.packer)).find(({ qcStatus }) => qcStatus === 'draft');
  expect(saved.lots.map(({ lotId }) => lotId)).toEqual(lots.toSpliced(11, 1).map(({ id }) => id));
  expect(saved.lots[11]).toMatchObject({ boxes: 25, netWeightKg: 1250 });
});
