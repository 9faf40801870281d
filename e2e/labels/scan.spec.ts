import { addShipment } from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';

test('an officer scans a look-alike, a real label twice, and types a serial', async ({
  server,
  openPhone,
}) => {
  const team = await server.team();
  const shipment = await addShipment(team, 'passed');
  const {
    items: [{ serial, verifyUrl }],
  } = await team.packer.must('POST', '/labels', { shipmentId: shipment.id });
  const phone = await openPhone(team.officer);
  const opened = [];
  phone.page.on(
    'request',
    (request) => request.url().includes('?s=') && opened.push(request.url()),
  );
  const verdict = phone.page.frameLocator('iframe').getByRole('heading', { level: 1 });

  await phone.tab('Scan');
  await phone.tap('Use the camera');
  await expect(phone.heading('Why Runut needs the camera')).toBeVisible();
  await phone.tap('Continue');
  await phone.set({ qrText: `${server.url}/verify-now?s=${serial}` });
  await expect(phone.text('This is not an official label')).toBeVisible();
  await phone.expectAccessible();

  // The code stays in view throughout.
  await phone.set({ qrText: verifyUrl });
  await expect(verdict).toContainText('Passed quarantine QC');
  expect(opened).toEqual([verifyUrl]);
  await phone.tap('Back');
  await expect.poll(() => opened.length).toBe(2);
  await expect(phone.page.locator('iframe')).toHaveCount(1);
  await expect(verdict).toContainText('Passed quarantine QC');
  await phone.expectAccessible();
  await phone.set({ qrText: '', offline: true });
  await phone.tap('Back');
  expect(opened).toEqual([verifyUrl, verifyUrl]);

  await phone.tap('Type a serial');
  await phone.fill({ Serial: shipment.lots[0].lotCode });
  await phone.tap('Check');
  await expect(phone.text('A serial looks like')).toBeVisible();
  await phone.fill({ Serial: serial.toLowerCase() });
  await phone.tap('Check');
  await expect(phone.text('This label has not been checked')).toBeVisible();
  await phone.set({ offline: false });
  await phone.tap('Try again');
  await expect(verdict).toContainText('Passed quarantine QC');
  await phone.tap('Trace this box');
  await expect(phone.text(shipment.lots[0].orchardName)).toBeVisible();
});
