import { readFile } from 'node:fs/promises';
import { addLot, addShipment } from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';
import { openShipment } from '../support/packer';
import { readPdf } from '../support/pdf';

async function openLabels(phone, { containerNo }) {
  await openShipment(phone, containerNo);
  await phone.tap('Labels');
}

const pick = (phone, name) => phone.page.getByRole('radio', { name }).click();

/** The PDF that a tap hands to the share sheet. */
async function shared(phone, button, only = undefined) {
  const [file] = await Promise.all([
    phone.page.waitForEvent('download', { timeout: 90_000 }),
    phone.tap(button),
  ]);
  return {
    name: file.suggestedFilename(),
    ...(await readPdf(await readFile(await file.path()), only)),
  };
}

/** The PDF that Print hands to the print dialog, which in a browser is a new tab. */
async function printed(phone) {
  await phone.page.evaluate(() => {
    window.opened = new Promise((resolve) => (window.open = resolve));
  });
  await phone.tap('Print');
  const bytes = await phone.page.evaluate(async () => [
    ...new Uint8Array(await (await fetch(await window.opened)).arrayBuffer()),
  ]);
  return readPdf(Buffer.from(bytes));
}

async function expectDisabled(phone) {
  await expect(phone.button('Export PDF')).toBeDisabled();
  await expect(phone.button('Print')).toBeDisabled();
}

test('check 10: label export', async ({ server, openPhone }) => {
  const team = await server.team();
  const shipment = await addShipment(team, 'passed');
  const phone = await openPhone(team.packer);
  await openLabels(phone, shipment);
  const whole = await shared(phone, 'Export PDF');
  await pick(phone, 'Each box');
  const each = await shared(phone, 'Export PDF');

  expect([whole.pageCount, each.pageCount]).toEqual([1, 40]);
  const pages = [...whole.pages, ...each.pages];
  for (const { widthMm, heightMm, text } of pages) {
    expect([Math.round(widthMm), Math.round(heightMm)]).toEqual([100, 75]);
    expect(text).toContain('Net weight / Berat bersih / 净重');
  }
  const { items } = await team.packer.must('GET', `/labels?shipmentId=${shipment.id}`);
  expect(pages.map(({ qr }) => qr)).toEqual(
    items.map(({ serial }) => `${server.url}/verify?s=${serial}`),
  );
  expect(new Set(pages.map(({ qr }) => qr)).size).toBe(41);
  expect(await (await fetch(pages[40].qr)).text()).toContain('40 / 40');

  await phone.tap('Next label');
  await expect(phone.page.getByRole('img', { name: /; 2 \/ 40$/ })).toContainText(items[2].serial);
  await phone.expectAccessible();
});

test('labels wait for a pass, reprint offline after a jam, and stop under a hold', async ({
  server,
  openPhone,
}) => {
  const team = await server.team();
  const shipment = await addShipment(team, 'submitted');
  const phone = await openPhone(team.packer);
  await openLabels(phone, shipment);
  await expect(phone.page.getByRole('img', { name: /Qinzhou/ })).toContainText('DRAFT');
  await expectDisabled(phone);

  await team.officer.must('POST', `/shipments/${shipment.id}/qc`, { qcStatus: 'passed' });
  await phone.set({ offline: true });
  await phone.set({ offline: false });
  await expect(phone.text('Paper size 100 × 75 mm')).toBeVisible();
  await pick(phone, 'Several boxes');
  await phone.set({ offline: true });
  await phone.tap('Export PDF');
  await expect(phone.text('New serials come from the server')).toBeVisible();
  await phone.set({ offline: false });
  const all = await shared(phone, 'Export PDF');

  await phone.set({ offline: true });
  await phone.page.reload();
  await openLabels(phone, shipment);
  await pick(phone, 'A range');
  await phone.fill({ 'From box': '25', 'To box': '41' });
  await phone.tap('Print');
  await expect(phone.page.getByRole('alert')).toContainText('40');
  await phone.fill({ 'To box': '40' });
  const reprint = await printed(phone);
  expect(reprint.pages.map(({ qr }) => qr)).toEqual([all.pages[2].qr, all.pages[3].qr]);

  await Promise.all([phone.page.waitForResponse(/\/sync/), phone.set({ offline: false })]);
  const hold = { targetKind: 'orchard', targetId: shipment.lots[0].orchardId, reason: 'Cadmium' };
  await team.officer.must('POST', '/holds', hold);
  await phone.button('Export PDF').click({ force: true });
  await expect(phone.text('Cadmium')).toBeVisible();
  await expectDisabled(phone);
});

test('a large run goes in parts', async ({ server, openPhone }) => {
  const team = await server.team();
  const lots = [{ lotId: (await addLot(team.grower)).id, boxes: 260, netWeightKg: 208 }];
  const shipment = await addShipment(team, 'passed', { lots });
  const phone = await openPhone(team.packer);
  await openLabels(phone, shipment);
  await pick(phone, 'Each box');
  await phone.tap('Export PDF');
  await phone.tap('Cancel');

  const first = await shared(phone, 'Export PDF', []);
  await expect(phone.heading('Part 1 of 2')).toBeVisible();
  const second = await shared(phone, 'Next part', []);
  await phone.tap('Done');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  expect([first, second]).toMatchObject([
    { name: 'labels-CSQU3054383-1-250.pdf', pageCount: 250 },
    { name: 'labels-CSQU3054383-251-260.pdf', pageCount: 10 },
  ]);
});
