import { render, screen } from '@testing-library/react-native';
import { memoryDevice } from '../support/device';
import { openApp, see, signOut } from './open-app';
import { season } from './season';

test('when Android mounts the app anew, it goes on with the session that is open', async () => {
  const { server, grower } = await season();
  const { sqlite } = memoryDevice();
  const open = jest.spyOn(sqlite, 'open');
  const app = await openApp(server, grower, { sqlite });
  await see('New harvest lot');

  await screen.unmount();
  await render(app);
  await see('New harvest lot');
  expect(open).toHaveBeenCalledTimes(1);
  await signOut();
});
