import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';
import { ALLOWED, recordLot, registerOrchard, row, takePhoto } from '../support/grower';
import { passShipment } from '../support/officer';
import {
  addHouse,
  buildShipment,
  openShipment,
  reconnect,
  statusOf,
  submitShipment,
} from '../support/packer';
import { readPdf } from '../support/pdf';
import { expectSoundEvidence, storedPhoto } from '../support/photo';

test('from an orchard to a scanned export label', async ({ server, openPhone, page }) => {
  const team = await server.team();

  const grower = await openPhone(team.grower, { conditions: ALLOWED });
  await registerOrchard(grower);
  const lotCode = await recordLot(grower);
  await takePhoto(grower);
  await expect(row(grower, 'Photo 1 of 1')).toContainText('Done');
  const [lot] = (await team.grower.must('GET', '/lots')).items;
  await expectSoundEvidence(await storedPhoto(team.grower, lot.id));

  const packer = await openPhone(team.packer);
  await addHouse(packer);
  await buildShipment(packer, [{ lotCode, boxes: 40, netWeightKg: 320 }]);
  await submitShipment(packer);

  const officer = await openPhone(team.officer);
  await openShipment(officer, 'CSQU3054383');
  await expect(row(officer, 'Photo 1 of 1').locator('img')).toHaveJSProperty('complete', true);
  await expect(row(officer, 'Photo 1 of 1').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await passShipment(officer);

  await reconnect(packer);
  await expect(statusOf(packer)).toHaveText(['Passed']);
  await packer.tap('Labels');
  const [pdf] = await Promise.all([
    packer.page.waitForEvent('download', { timeout: 90_000 }),
    packer.tap('Export PDF'),
  ]);

  const { pages } = await readPdf(await readFile(await pdf.path()));
  await page.goto(pages[0].qr);
  await expect(page.getByRole('heading', { level: 1 })).toContainText(/passed quarantine QC/i);
  await expect(page.getByText(lotCode, { exact: true })).toBeVisible();
});
