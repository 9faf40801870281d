import { expect } from '@playwright/test';
import { statusOf } from './packer';

// An officer's decisions, from the open shipment, on a phone that speaks English.

export async function passShipment(phone, badges = ['Passed']) {
  await phone.tap('Pass');
  await expect(phone.page.getByRole('dialog')).not.toContainText('Checking the evidence');
  await phone.tap('Pass shipment');
  await expect(statusOf(phone)).toHaveText(badges);
}

export async function returnShipment(phone, reason) {
  await phone.tap('Return for correction');
  await phone.fill({ 'What to correct (optional)': reason });
  await phone.tap('Return shipment');
  await expect(statusOf(phone)).toHaveText(['Returned']);
}
