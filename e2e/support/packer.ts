import { expect } from '@playwright/test';
import { spacedContainerNo } from '@runut/domain/shipment/container';

// Steps of a packing house admin's day, on a phone that speaks English.

/** The badges beside the open shipment's container number. */
export const statusOf = (phone) =>
  phone.page.getByRole('status', { name: 'QC status' }).locator('[dir=auto]:not([aria-hidden])');

export const shipmentRow = (phone, containerNo) =>
  phone.button(new RegExp(`^${spacedContainerNo(containerNo)}`));

/** From any tab, for a packer or an officer. */
export async function openShipment(phone, containerNo) {
  await phone.tab('Shipments');
  await shipmentRow(phone, containerNo).click();
  await expect(phone.heading('Shipment')).toBeVisible();
}

/** From any tab, on a phone that has not yet been asked for its location. Ends on the list. */
export async function addHouse(phone, name = 'PT Buah Nusantara') {
  await phone.tab('Houses');
  await phone.tap('New packing house');
  await phone.fill({
    Name: name,
    'Registration number': 'kemtan ri PH–72-08-0001-0126',
    Address: 'Jl. Trans Sulawesi 12, Parigi',
    'Contact name': 'Budi Santoso',
  });
  await phone.tap('Capture location');
  await phone.tap('Continue');
  await expect(phone.text('GPS ±')).toBeVisible();
  await phone.tap('Save packing house');
  await expect(phone.heading('Packing houses')).toBeVisible();
}

/** From any tab. `loads` is `[{ lotCode, boxes, netWeightKg }]`. Leaves the form unsaved. */
export async function fillShipment(phone, loads, fields = {}) {
  await phone.tab('Shipments');
  await phone.tap('New shipment');
  await phone.fill({
    'Buyer name': 'Guangxi Fresh Import Co.',
    'Destination port': 'Qinzhou',
    'Container number': 'CSQU3054383',
    'Seal number': 'SL204817',
    ...fields,
  });
  await phone.tap('Choose lots');
  for (const { lotCode } of loads)
    await phone.page.getByRole('checkbox', { name: lotCode }).click();
  await phone.tap('Done');
  for (const { lotCode, boxes, netWeightKg } of loads) {
    await phone.fill({
      [`Boxes, ${lotCode}`]: String(boxes),
      [`Net weight, ${lotCode}`]: String(netWeightKg),
    });
  }
}

/** Ends on the new draft. */
export async function buildShipment(phone, loads, fields = {}) {
  await fillShipment(phone, loads, fields);
  await phone.tap('Save shipment');
  await expect(statusOf(phone).first()).toHaveText('Draft');
}

/** From the open shipment. */
export async function submitShipment(phone, badges = ['Submitted']) {
  await phone.tap('Submit for QC');
  await phone.tap('Submit');
  await expect(statusOf(phone)).toHaveText(badges);
}

/** Makes the phone sync, on any screen, as it does whenever its connection returns. */
export async function reconnect(phone) {
  await phone.set({ offline: true });
  await phone.set({ offline: false });
}
