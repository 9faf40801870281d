import { fireEvent, screen } from '@testing-library/react-native';
import { layOut, openApp, see, signOut, tab, tap, type } from './open-app';
import { season } from './season';

// A browser forgives what a phone does not, such as text outside <Text>. React reports both a
// crash that a boundary caught and a misused component here.
let complaints;
beforeEach(() => {
  complaints = jest.spyOn(console, 'error').mockClear();
});
afterEach(() => {
  // Sync runs on its own timers, so its updates may fall between two steps.
  const isFault = ([message]) => !String(message).includes('not wrapped in act');
  expect(complaints.mock.calls.filter(isFault)).toEqual([]);
});

const gps = {
  async watch(onFix) {
    onFix({ lat: -0.8, lng: 120.2, accuracyM: 6, timestamp: Date.now(), mocked: false });
    return () => undefined;
  },
};

test('a grower’s screens', async () => {
  const { server, grower } = await season();
  await openApp(server, grower, { gps });
  await tap('New harvest lot');
  await type('Estimated weight', '93,5');
  await tap('Save lot');
  await tap('Add photo');
  await screen.findByRole('button', { name: 'Take photo' });
  await layOut();
  await tap('Back');
  await tap('Back');

  await screen.findByRole('img', { name: /: 94 kg$/ });
  await layOut();
  expect(screen.getByText('94', { includeHiddenElements: true })).toBeOnTheScreen();

  await tab('Lots');
  await see(/^DUR-ST-20260915/);
  await tab('Orchards');
  await tap(/Kebun Lembah Hijau/);
  await see('Owner name');
  await tap('Back');
  await tap('New orchard');
  expect(await screen.findByLabelText('Commodity')).not.toHaveStyle({ opacity: 0 });
  await tap('Capture location');
  await see(/±6 m/);
  await tap('Back');
  await tap('Discard');

  await tab('Profile');
  for (const [row, words] of [
    ['Change password', 'New password'],
    ['Privacy notice', 'Who sees it'],
    ['Request data deletion', 'What stays'],
  ]) {
    await tap(row);
    await see(words);
    await tap('Back');
  }
  await signOut();
});

test('a packer’s screens', async () => {
  const { server, packer, lot } = await season();
  await openApp(server, packer);
  await tap('New shipment');
  await tap('Choose lots');
  await fireEvent.press((await see(lot.lotCode))[0]);
  await tap('Done');
  await see('Net weight');
  await tap('Back');
  await tap('Discard');

  await tab('Houses');
  await tap('New packing house');
  await see('Contact name');
  await tap('Back');

  await tab('Shipments');
  await tap(/CSQU 305438 3/);
  await tap('Labels');
  await see('Export PDF');
  await layOut();
  await tap('Back');
  await tap('Back');
  await signOut();
});

test('an officer’s screens', async () => {
  const { server, officer } = await season();
  await openApp(server, officer);
  for (const [way, words] of [
    [/Holds in force/, 'Nothing is on hold'],
    [/Packing houses/, 'PT Buah Nusantara'],
    [/Trace/, 'Follow fruit in both directions'],
  ]) {
    await tap(way);
    await see(words);
    await tap('Back');
  }

  await tab('Shipments');
  await tap(/MSKU 907032 3/);
  await tap('Fail');
  await type('Reason', 'Mealybugs');
  await tap('Fail shipment');
  await see('Failed QC');
  await tap('Back');

  await tab('Scan');
  await see('Point the camera at the label’s QR code.');
  await tab('Orchards');
  await see('Kebun Lembah Hijau');
  await signOut();
});
