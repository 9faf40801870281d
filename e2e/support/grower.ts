import { expect } from '@playwright/test';

/** Conditions for a phone that has been through both disclosures. The steps below need them. */
export const ALLOWED = { cameraPermission: 'granted', locationPermission: 'granted' };

const LOT_CODE = /^[A-Z]{3}-[A-Z]{2}-\d{8}-\w{4}-\d{3}(-P)?$/;

/** The row, tile or thumbnail that holds these words. */
export const row = (phone, words) => phone.page.getByRole('button', { name: words });

export const expectGps = (phone, state) =>
  expect(phone.page.locator('body[data-gps-on]')).toHaveCount(state === 'on' ? 1 : 0);

/** Fills in everything on the orchard form but the location. */
export async function fillOrchard(
  phone,
  { name = 'Kebun Lembah Hijau', gaccRegNo = 'ID-ST-OR-000123', commodity = 'Durian' } = {},
) {
  await phone.fill({
    'Orchard name': name,
    'GACC registration number': gaccRegNo,
    Area: '2,5',
    'Owner name': 'Siti Rahmawati',
    'Owner ID number': '7208015507800001',
  });
  await phone.choose('Commodity', commodity);
}

/** From any tab to the new orchard's screen. */
export async function registerOrchard(phone, orchard = {}) {
  await phone.tab('Orchards');
  await phone.tap('New orchard');
  await fillOrchard(phone, orchard);
  await phone.tap('Capture location');
  await expect(phone.text(/^GPS ±/)).toBeVisible();
  await phone.tap('Save orchard');
  await expect(phone.heading('Orchard')).toBeVisible();
}

/** From Home, the lots or an orchard to the new lot's screen. Gives the lot's code. */
export async function recordLot(phone, weight = '500') {
  await phone.tap('New harvest lot');
  await phone.fill({ 'Estimated weight': weight });
  await phone.tap('Save lot');
  await expect(phone.button('Add photo')).toBeVisible();
  return phone.text(LOT_CODE).innerText();
}

/** From a lot's screen, through the camera and back. */
export async function takePhoto(phone) {
  await phone.tap('Add photo');
  await phone.tap('Take photo');
  await phone.heading('Harvest lot').waitFor({ timeout: 90_000 });
}
