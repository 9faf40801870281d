import { readFile } from 'node:fs/promises';
import { addSeason } from '@runut/server/test/evidence/season';
import { addLotWithPhoto, load } from '@runut/server/test/evidence/steps';
import { addSuspectShipment } from '@runut/server/test/evidence/suspect';
import { addPhoto, addShipment } from '@runut/server/test/records';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from '../support/fixtures';
import { openShipment, reconnect, statusOf, submitShipment } from '../support/packer';

const row = (phone, name) => phone.page.getByRole('button', { name }).last();

async function share(phone, name) {
  const arrival = phone.page.waitForEvent('download');
  await row(phone, name).click();
  return (await arrival).path();
}

/** Scans a label, and gives its public page. */
async function scan(phone, { verifyUrl }) {
  await phone.tab('Scan');
  await phone.set({ qrText: verifyUrl });
  await expect(phone.button('Trace this box')).toBeVisible();
  await phone.set({ qrText: '' });
  return phone.page.frameLocator('iframe').locator('body');
}

async function goBack(phone, ...headings) {
  for (const heading of headings) {
    await phone.tap('Back');
    await expect(phone.heading(heading)).toBeVisible();
  }
}

test('a recall: from one box to its orchard, and a hold on another container', async ({
  server,
  openPhone,
}) => {
  const season = await addSeason(server);
  const { packer, officer, orchard, label } = season;
  const atSea = await addShipment(season, 'passed', {
    containerNo: 'TGHU7599330',
    lots: [load(season.sibling, 12), load(season.other, 18)],
  });
  const [otherLabel] = (await packer.must('POST', '/labels', { shipmentId: atSea.id })).items;
  const phone = await openPhone(officer, { conditions: { cameraPermission: 'granted' } });

  await expect(await scan(phone, label)).toContainText('Passed quarantine QC');
  await phone.tap('Trace this box');
  await expect(phone.heading('Boxes 36–40 of CSQU 305438 3')).toBeVisible();
  await row(phone, orchard.name).click();
  await expect(row(phone, 'TGHU 759933 0')).toContainText('Boxes 1–12 of 30');
  await phone.expectAccessible();
  expect((await readSheet(await share(phone, 'Recall list'))).flat()).toContain(atSea.sealNo);

  await phone.tap('Hold this orchard');
  await expect(phone.text(/^4shipments105boxes$/)).toBeVisible();
  await phone.fill({ Reason: 'Fruit fly found at Qinzhou' });
  await phone.expectAccessible();
  await phone.set({ offline: true });
  await phone.tap('Place hold');
  await expect(phone.text('The server cannot be reached')).toBeVisible();
  await phone.set({ offline: false });
  await phone.tap('Place hold');
  await expect(row(phone, 'TGHU 759933 0')).toContainText('On hold');

  await goBack(phone, 'Boxes 36–40 of CSQU 305438 3', 'Verification', 'Scan a label');
  const publicPage = await scan(phone, otherLabel);
  await expect(publicPage).toContainText('On hold');
  await expect(publicPage).not.toContainText('Fruit fly');
  await goBack(phone, 'Scan a label');

  const growersPhone = await openPhone(season.grower);
  await row(growersPhone, /holds? in force/i).click();
  await row(growersPhone, orchard.name).click();
  await expect(growersPhone.page.getByRole('alert')).toContainText('Fruit fly found at Qinzhou');
  await expect(growersPhone.button('Lift hold')).toBeHidden();

  await phone.tab('Home');
  await row(phone, /holds? in force/i).click();
  await expect(row(phone, orchard.name)).toContainText('Fruit fly');
  await phone.expectAccessible();
  await row(phone, orchard.name).click();
  await phone.tap('Lift hold');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Lift hold' }).click();
  await expect(phone.text('Hold lifted')).toBeVisible();
  await goBack(phone, 'Holds');
  await expect(phone.text('Nothing is on hold')).toBeVisible();
  await phone.tap('Back');
  await expect(await scan(phone, label)).toContainText('Passed quarantine QC');
  expect(await (await fetch(otherLabel.verifyUrl)).text()).toContain('Passed quarantine QC');

  await phone.tap('Trace this box');
  await phone.page.getByRole('searchbox').fill('tghu 759933 0');
  await phone.page.keyboard.press('Enter');
  await row(phone, 'TGHU 759933 0').click();
  await expect(phone.page.getByRole('listitem')).toContainText([
    'Submitted',
    'Passed',
    'Put on hold',
    'Hold lifted',
  ]);
});

test('an officer passes a shipment only against the findings that they saw', async ({
  server,
  openPhone,
}) => {
  const team = await server.team();
  const { lots, sealNo, containerNo } = await addSuspectShipment(team);
  const phone = await openPhone(team.officer);
  await openShipment(phone, containerNo);
  await expect(phone.heading('15 findings in 2 lots')).toBeVisible();
  await phone.tap('Show more (12)');
  await phone.expectAccessible();

  await row(phone, 'claim 3,200.5 kg, which is 700.5 kg over the estimate of 2,500 kg').click();
  await expect(row(phone, 'CSQU 305438 3')).toContainText('Failed');
  await goBack(phone, '15 findings in 2 lots');

  await phone.tap('Pass');
  const dialog = phone.page.getByRole('dialog');
  await expect(dialog.getByRole('listitem')).toHaveCount(15);
  await expect(dialog).not.toContainText(/\{\{|cannot describe/);
  await addPhoto(team.grower, lots[1].lotId, { mocked: true });
  await phone.tap('Pass shipment');
  await expect(dialog).toContainText('findings that you have not seen');
  await expect(dialog).toContainText(`from a fake GPS app.${lots[1].lotCode}`);
  await phone.tap('Pass shipment');
  await expect(row(phone, 'Passed with 15 findings')).toContainText(team.officer.user.fullName);
  await expect(phone.text('not shown to the officer')).toBeHidden();

  expect((await readSheet(await share(phone, 'Packing list'))).flat()).toContain(sealNo);
  const { epcisBody } = JSON.parse(await readFile(await share(phone, 'EPCIS history'), 'utf8'));
  expect(epcisBody.eventList.at(-1).disposition).toBe('conformant');
});

test('a packer is warned of their own entries, and a pass made blind is refused', async ({
  server,
  openPhone,
}) => {
  const team = await server.team();
  const lot = await addLotWithPhoto(team.grower, {}, { mocked: true });
  const { containerNo } = await addShipment(team, 'draft', { lots: [load(lot, 70)] });

  const packersPhone = await openPhone(team.packer);
  await openShipment(packersPhone, containerNo);
  await expect(packersPhone.heading('1 finding in 1 lot')).toBeVisible();
  await expect(packersPhone.text('60 kg over the estimate of 500 kg')).toBeVisible();
  await submitShipment(packersPhone);

  const phone = await openPhone(team.officer);
  await phone.tab('Shipments');
  await expect(row(phone, 'CSQU 305438 3')).toBeVisible();
  await phone.set({ offline: true });
  await openShipment(phone, containerNo);
  await expect(phone.text('The findings could not be loaded')).toBeVisible();
  await phone.tap('Pass');
  await expect(phone.text('only if the shipment has no findings')).toBeVisible();
  await phone.tap('Pass shipment');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await reconnect(phone);
  await expect(phone.text('findings that you have not seen')).toBeVisible();
  await expect(statusOf(phone).first()).toHaveText('Submitted');
  await row(phone, 'fake GPS app').click();
  await expect(phone.page.getByRole('heading', { name: /^Photo/ })).toBeVisible();
});
