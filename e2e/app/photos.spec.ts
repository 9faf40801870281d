import { addLot, addOrchard } from '@runut/server/test/records';
import { expect, test } from '../support/fixtures';
import { ALLOWED, expectGps, recordLot, row, takePhoto } from '../support/grower';
import { expectSoundEvidence, storedPhoto } from '../support/photo';

const onlyLotOf = async (grower) => (await grower.must('GET', '/lots')).items[0];

async function openLot({ server, openPhone }, options) {
  const grower = await server.as('operator');
  const lot = await addLot(grower);
  const phone = await openPhone(grower, options);
  await phone.tab('Lots');
  await row(phone, lot.lotCode).click();
  return { grower, lot, phone };
}

const putApp = (phone, visibilityState) =>
  phone.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

test('check 5: photo watermark and size', async ({ server, openPhone }) => {
  const grower = await server.as('operator');
  await addOrchard(grower);
  const phone = await openPhone(grower, { conditions: { lat: -0.81234567, accuracyM: 7.2 } });

  await test.step('from Home it takes six taps, both disclosures included', async () => {
    await phone.tap('New harvest lot');
    await expect(phone.field('Estimated weight')).toBeFocused();
    await phone.page.keyboard.type('420');
    await phone.tap('Save lot');
    await phone.tap('Add photo');
    await phone.tap('Continue');
    await expect(phone.heading('Why Runut needs location')).toBeVisible();
    await phone.tap('Continue');
    await expect(phone.button('Take photo')).toBeEnabled();
    await phone.expectAccessible();
    await phone.button('Take photo').dblclick();
    await expect(row(phone, 'Photo 1 of 1')).toContainText('Done');
  });
  await expectGps(phone, 'off');
  await phone.expectAccessible();

  const lot = await onlyLotOf(grower);
  const photo = await storedPhoto(grower, lot.id);
  await expectSoundEvidence(photo);
  expect(photo).toMatchObject({
    width: 1200,
    height: 1600,
    takenAt: expect.stringMatching(/:\d\d\+08:00$/),
    lat: -0.812346,
    lng: 120.176543,
    accuracyM: 8,
    stampedCode: lot.lotCode,
  });
  const thumbnailBytes = await row(phone, 'Photo 1 of 1')
    .locator('img')
    .evaluate(async ({ src }) => (await (await fetch(src)).blob()).size);
  expect(thumbnailBytes, 'the thumbnail is the stamped file').toBe(photo.sizeBytes);

  await row(phone, 'Photo 1 of 1').click();
  await expect(phone.text('-0.812346, 120.176543 ±8 m')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Delete photo');
  await phone.tap('Delete');
  await expect(phone.text('No photo yet')).toBeVisible();
});

test('check 6: location denied', async ({ server, openPhone }) => {
  const conditions = { ...ALLOWED, locationPermission: 'denied' };
  const { phone } = await openLot({ server, openPhone }, { conditions });
  const shutter = phone.button('Take photo');

  await phone.tap('Add photo');
  await expect(phone.text('Location is turned off for Runut')).toBeVisible();
  await expect(phone.button('Open settings')).toBeVisible();
  await expect(shutter).toBeDisabled();
  await expectGps(phone, 'off');
  await phone.expectAccessible();

  await test.step('once allowed, a ten-minute-old fix accurate to 3 m will not do', async () => {
    await phone.page.clock.install();
    await putApp(phone, 'hidden');
    await phone.set({ ...ALLOWED, gps: 'stale', accuracyM: 3 });
    await putApp(phone, 'visible');
    await expectGps(phone, 'on');
    await phone.page.clock.runFor(5000);
    await expect(phone.text('Waiting for GPS…')).toBeVisible();
    await expect(shutter).toBeDisabled();
  });

  await test.step('a GPS that never answers is stopped, and can be tried again', async () => {
    await phone.set({ gps: 'silent' });
    await phone.page.clock.runFor(15_000);
    await expect(phone.text('No GPS fix')).toBeVisible();
    await expectGps(phone, 'off');
    await phone.set({ gps: 'simulated' });
    await phone.tap('Try again');
    await expect(shutter).toBeEnabled();
  });

  await test.step('the GPS runs only while the app is in front', async () => {
    await putApp(phone, 'hidden');
    await expectGps(phone, 'off');
    await phone.set({ accuracyM: 180 });
    await putApp(phone, 'visible');
    await expectGps(phone, 'on');
  });

  await test.step('a photo on a poor fix is flagged', async () => {
    await expect(phone.text('Accuracy is only ±180 m')).toBeVisible();
    await expect(shutter).toBeDisabled();
    await phone.tap('Use anyway');
    await shutter.click();
    await expect(row(phone, 'Photo 1 of 1')).toContainText('Low accuracy');
  });
});

test('check 7: offline photo upload', async ({ server, openPhone }) => {
  // This phone has the real camera and location adapters, on Chromium's fake devices.
  const geolocation = { latitude: 0.512345, longitude: 120.654321, accuracy: 12 };
  const grower = await server.as('operator');
  const orchard = await addOrchard(grower);
  const phone = await openPhone(grower, {
    conditions: { camera: 'browser', gps: 'browser' },
    permissions: ['camera', 'geolocation'],
  });
  await phone.tab('Orchards');
  await row(phone, orchard.name).click();
  await expect(phone.heading('Orchard')).toBeVisible();

  await phone.set({ offline: true });
  const provisional = await recordLot(phone);
  expect(provisional).toMatch(/-001-P$/);
  // Chromium gives one fix for each setting, where a receiver gives one a second.
  const fixes = setInterval(() => phone.page.context().setGeolocation(geolocation), 1000);
  await takePhoto(phone).finally(() => clearInterval(fixes));
  await expect(row(phone, 'Photo 1 of 1')).toContainText('Queued');
  expect(await onlyLotOf(grower)).toBeUndefined();

  await phone.set({ offline: false });
  await expect(row(phone, 'Photo 1 of 1')).toContainText('Done', { timeout: 60_000 });
  const lot = await onlyLotOf(grower);
  await expect(phone.text(new RegExp(`^${lot.lotCode}$`))).toBeVisible();
  await expect(phone.text(`Stamped as ${provisional}`)).toBeVisible();

  const photo = await storedPhoto(grower, lot.id);
  expect(photo).toMatchObject({ lat: 0.512345, lng: 120.654321, stampedCode: provisional });
  expect(photo.width, 'a small picture is not enlarged').toBeLessThan(1600);
  await expectSoundEvidence(photo);
});

test('any picture, at any screen density, becomes sound evidence', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { grower, lot, phone } = await openLot({ server, openPhone }, { conditions: ALLOWED });
  const screen = await phone.page.context().newCDPSession(phone.page);
  let count = 0;

  async function keptOf(shot) {
    await phone.set({ shot });
    await takePhoto(phone);
    const photo = await storedPhoto(grower, lot.id, ++count);
    await expectSoundEvidence(photo);
    return photo;
  }

  await test.step('pure noise is halved until it fits', async () => {
    const photo = await keptOf({ width: 1600, height: 1600, isNoise: true });
    expect([photo.width, photo.height]).toEqual([800, 800]);
  });

  for (const [density, width] of [
    [1, 391],
    [2.75, 392],
    [3, 393],
  ]) {
    await test.step(`12 MP, upright and sideways, at density ${density}`, async () => {
      const metrics = { deviceScaleFactor: density, width, height: 800, mobile: false };
      await screen.send('Emulation.setDeviceMetricsOverride', metrics);
      expect(await phone.page.evaluate(() => devicePixelRatio)).toBe(density);
      const about1200 = expect.closeTo(1200, -1);
      const upright = await keptOf({ width: 3000, height: 4000 });
      expect([upright.width, upright.height]).toEqual([about1200, 1600]);
      const sideways = await keptOf({ width: 4000, height: 3000 });
      expect([sideways.width, sideways.height]).toEqual([1600, about1200]);
    });
  }

  await test.step('with the storage full, it says so and records nothing', async () => {
    await phone.set({ shot: { width: 300, height: 400 } });
    await phone.page.evaluate(() => {
      FileSystemFileHandle.prototype.createWritable = () =>
        Promise.reject(new Error('ENOSPC (No space left on device)'));
    });
    await phone.tap('Add photo');
    await phone.tap('Take photo');
    await expect(phone.text('The phone’s storage is full.')).toBeVisible();
    await phone.tap('Back');
    await expect(phone.heading(`Photos (${count})`)).toBeVisible();
  });
});
