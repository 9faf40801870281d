import { randomUUID } from 'node:crypto';
import { addLot, addPhoto, addShipment } from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';
import { passShipment, returnShipment } from '../support/officer';
import { openShipment, reconnect, shipmentRow, statusOf, submitShipment } from '../support/packer';

const stored = ({ officer }, { id }) => officer.must('GET', `/shipments/${id}`);

test('check 9: QC fail', async ({ server, openPhone }) => {
  const team = await server.team();
  const shipment = await addShipment(team, 'submitted');
  await addShipment(team, 'passed', { containerNo: 'MSKU9070323' });
  const officer = await openPhone(team.officer);
  await officer.tab('Shipments');
  const rows = officer.page.getByRole('button', { name: /^\w{4} \d{6} \d/ });
  await expect(rows).toHaveText([/Submitted/, /Passed/]);
  await officer.expectAccessible();
  await officer.page.getByRole('radio', { name: 'Passed' }).click();
  await expect(rows).toHaveText([/MSKU/]);
  await officer.page.getByRole('radio', { name: 'All' }).click();
  await officer.page.getByRole('searchbox').fill('csqu-305438');
  await expect(rows).toHaveText([/CSQU/]);

  await shipmentRow(officer, shipment.containerNo).click();
  await expect(officer.text(shipment.sealNo)).toBeVisible();
  await expect(officer.button('Edit')).toBeHidden();
  await officer.expectAccessible();
  await officer.tap('Fail');
  await officer.fill({ Reason: '  ' });
  await officer.tap('Fail shipment');
  await expect(officer.text('Give the reason for failing this shipment.')).toBeVisible();
  await officer.expectAccessible();
  expect(await stored(team, shipment)).toMatchObject({ qcStatus: 'submitted' });

  await officer.fill({ Reason: 'Live mealybugs in box 12' });
  await officer.tap('Fail shipment');
  await expect(statusOf(officer)).toHaveText(['Failed']);
  await expect(officer.button('Pass')).toBeHidden();

  const packer = await openPhone(team.packer);
  await packer.tap(/Failed$/);
  await expect(packer.page.getByRole('radio', { name: 'Failed' })).toBeInViewport();
  await shipmentRow(packer, shipment.containerNo).click();
  await expect(packer.text('Live mealybugs in box 12')).toBeVisible();
  await expect(packer.button('Edit')).toBeHidden();
  await packer.tap('Labels');
  await expect(packer.button('Export PDF')).toBeDisabled();
  await expect(packer.button('Print')).toBeDisabled();
});

test('a return is corrected, then submitted and passed offline', async ({ server, openPhone }) => {
  const team = await server.team();
  const lot = await addLot(team.grower);
  await addPhoto(team.grower, lot.id);
  const shipment = await addShipment(team, 'submitted', { lotIds: [lot.id] });
  const officer = await openPhone(team.officer);
  await openShipment(officer, shipment.containerNo);
  await returnShipment(officer, 'I counted 38 boxes');

  const late = { id: randomUUID() };
  await team.grower.must('POST', `/lots/${lot.id}/expected-photos`, late);
  const packer = await openPhone(team.packer);
  await openShipment(packer, shipment.containerNo);
  await expect(packer.text('I counted 38 boxes')).toBeVisible();
  await expect(
    packer.text(`Photos of ${lot.lotCode} are still on the grower’s phone.`),
  ).toBeVisible();
  await expect(packer.button('Submit for QC')).toBeDisabled();
  await packer.expectAccessible();
  await addPhoto(team.grower, lot.id, late);
  await reconnect(packer);
  await expect(packer.button('Submit for QC')).toBeEnabled();

  await packer.set({ offline: true });
  await packer.tap('Correct');
  await packer.fill({ [`Boxes, ${lot.lotCode}`]: '38', [`Net weight, ${lot.lotCode}`]: '304' });
  await packer.tap('Save shipment');
  await submitShipment(packer, ['Returned', 'Submit pending']);
  await expect(packer.button('Edit')).toBeHidden();
  expect(await stored(team, shipment)).toMatchObject({ qcStatus: 'returned', totalBoxes: 40 });
  await packer.set({ offline: false });
  await expect(statusOf(packer)).toHaveText(['Submitted']);

  await reconnect(officer);
  await officer.tap('Read it again');
  await expect(officer.text('Submitted again after a return')).toBeVisible();
  await expect(officer.text('38 boxes · 304 kg')).toBeVisible();
  await officer.set({ offline: true });
  await passShipment(officer, ['Submitted', 'Pass pending']);
  expect(await stored(team, shipment)).toMatchObject({ qcStatus: 'submitted' });
  await officer.set({ offline: false });
  await expect(statusOf(officer)).toHaveText(['Passed']);
  expect(await stored(team, shipment)).toMatchObject({ qcStatus: 'passed', totalBoxes: 38 });
});

test('a pass applies only to what the officer saw', async ({ server, openPhone }) => {
  const team = await server.team();
  const shipment = await addShipment(team, 'submitted');
  const [{ lotId }] = shipment.lots;
  const path = `/shipments/${shipment.id}`;
  const colleague = await server.as('officer');
  async function swapSeal(sealNo) {
    await colleague.must('POST', `${path}/qc`, { qcStatus: 'returned' });
    await team.packer.must('PATCH', path, { sealNo });
    await team.packer.must('POST', `${path}/submit`);
  }
  const officer = await openPhone(team.officer);
  const dialog = officer.page.getByRole('dialog');
  await openShipment(officer, shipment.containerNo);

  await test.step('a pull changes it under the confirmation', async () => {
    await officer.tap('Pass');
    await expect(dialog).toContainText('has no photo');
    await swapSeal('SECOND');
    await reconnect(officer);
    await expect(dialog).toContainText('This shipment changed while you had it open');
    await expect(officer.button('Pass shipment')).toBeDisabled();
    await officer.expectAccessible();
    await officer.tap('Cancel');
    await officer.tap('Read it again');
  });

  await test.step('it changes while the pass waits in the queue', async () => {
    await officer.set({ offline: true });
    await passShipment(officer, ['Submitted', 'Pass pending']);
    await swapSeal('THIRD');
    await officer.set({ offline: false });
    await expect(officer.text('Your decision was not recorded')).toBeVisible();
    await officer.tap('Read it again');
    expect(await stored(team, shipment)).toMatchObject({ qcStatus: 'submitted' });
  });

  await test.step('a hold is placed', async () => {
    const hold = await colleague.must('POST', '/holds', {
      targetKind: 'lot',
      targetId: lotId,
      reason: 'Fruit fly',
    });
    await reconnect(officer);
    await expect(officer.button('Pass')).toBeDisabled();
    await expect(officer.text('An officer must lift it first.')).toBeVisible();
    await colleague.must('POST', `/holds/${hold.id}/lift`);
    await reconnect(officer);
  });

  await test.step('a finding arises under the confirmation', async () => {
    await officer.tap('Pass');
    await team.grower.must('PATCH', `/lots/${lotId}`, { estWeightKg: 300 });
    await officer.tap('Pass shipment');
    await expect(dialog).toContainText('findings that you have not seen');
    await expect(dialog).toContainText('These 2 findings');
    await officer.tap('Pass shipment');
    await expect(statusOf(officer)).toHaveText(['Passed']);
    expect(await stored(team, shipment)).toMatchObject({ qcStatus: 'passed', sealNo: 'THIRD' });
  });
});
