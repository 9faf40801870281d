import AxeBuilder from '@axe-core/playwright';
import { addShipment } from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';

test('on a small phone, a mistyped serial is corrected and then verified', async ({
  server,
  page,
}) => {
  const team = await server.team();
  const { id: shipmentId } = await addShipment(team, 'passed', { destPort: 'W'.repeat(30) });
  const {
    items: [{ serial }],
  } = await team.packer.must('POST', '/labels', { shipmentId });
  const fetched = new Set();
  page.on('request', (request) => fetched.add(request.url().split('?')[0]));
  await page.setViewportSize({ width: 320, height: 600 });
  await page.goto(`${server.url}/verify`);

  for (const [typed, verdict] of [
    [`${serial}7`, 'Label not found'],
    [serial.toLowerCase().replaceAll('-', ' '), 'Passed quarantine QC'],
  ]) {
    await page.getByRole('textbox').fill(typed);
    await page.getByRole('button').click();
    await expect(page.getByRole('heading', { level: 1 })).toContainText(verdict);
    await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(122, 31, 92)');
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
  expect([...fetched]).toEqual([`${server.url}/verify`]);
});
