import { screen } from '@testing-library/react-native';
import { layOut, openApp, see, signOut, tap, type } from './open-app';
import { season } from './season';

function BrokenCamera() {
  throw new Error('A fault while drawing');
}

test('a screen that crashes shows a way back, and loses nothing that was saved', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { server, grower } = await season();
  const gps = { watch: async () => () => undefined };
  await openApp(server, grower, { gps, Camera: BrokenCamera });
  await tap('New harvest lot');
  server.mode = 'offline';
  await type('Estimated weight', '412');
  await tap('Save lot');

  await tap('Add photo');
  await see('Waiting for GPS…');
  await layOut();
  await see('This screen stopped working');
  await tap('Back');

  await see('412 kg');
  await tap('Back');
  expect(await screen.findByText('1 pending upload')).toBeOnTheScreen();
  await signOut();
});
