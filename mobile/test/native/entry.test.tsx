import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import '../../index';

jest.mock('../../global.css', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => {
  process.env.API_URL = 'https://runut.example';
  return { expoConfig: jest.requireActual('../../app.config').default() };
});
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'id' }] }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the phone’s entry loads every adapter and opens on sign-in, in the phone’s language', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  await render(<Root />);
  expect(await screen.findByRole('button', { name: 'Masuk' }, { timeout: 30_000 })).toBeEnabled();

  await fireEvent.press(screen.getByRole('radio', { name: 'English' }));
  expect(await screen.findByText('Contact your administrator')).toBeOnTheScreen();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('language', 'en', expect.anything());
});
