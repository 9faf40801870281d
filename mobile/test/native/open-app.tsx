import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../app/App';
import { createRuntime } from '../../app/runtime';
import { ExpoCamera } from '../../services/device/camera';
import { NativeDatePicker } from '../../services/device/date-picker';
import { ExpoScanner } from '../../services/device/scanner';
import { memoryDevice } from '../support/device';
import { measureViews, textsOutOfSight } from './layout';

configure({ asyncUtilTimeout: 15_000 });

const takesTouches = (view) =>
  !view || (view.props.pointerEvents !== 'none' && takesTouches(view.parent));

const press = (role) => async (words) => {
  // Here an icon's glyph counts as part of its button's name.
  const name = typeof words === 'string' ? new RegExp(`^\\W*${words}\\W*$`) : words;
  const topmost = () => screen.getAllByRole(role, { name }).at(-1);
  await waitFor(() => expect(topmost()).toBeEnabled());
  await waitFor(() => expect(takesTouches(topmost())).toBe(true));
  expect(await textsOutOfSight()).toEqual([]);
  await fireEvent.press(topmost());
};

export const tap = press('button');
export const tab = press('tab');
export const see = (text) => screen.findAllByText(text);
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Jest has no layout, and a chart, a camera or a label is drawn only once it knows its size. */
export async function layOut() {
  for (const { view, layout } of await measureViews()) {
    if (view.props.onLayout) await fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
}

/** Mounts the whole app with React Native's own components, and signs in to a fake server. */
export async function openApp(server, { user, password }, device = {}) {
  const services = {
    environment: {
      apiUrl: server.url,
      verifyBaseUrl: `${server.url}/verify`,
      hasMapKey: false,
      appVersion: 'test',
    },
    connect: server.connect,
    device: {
      ...memoryDevice(),
      languages: ['en'],
      permissions: { check: async () => 'granted' },
      Camera: ExpoCamera,
      Scanner: ExpoScanner,
      DatePicker: NativeDatePicker,
      ...device,
    },
  };
  const app = <App runtime={createRuntime(services)} />;
  await render(app);
  await type('Email', user.email);
  await type('Password', password);
  await tap('Sign in');
  return app;
}

/** Also stops the sync timers, which would outlive the test. */
export async function signOut() {
  await tab('Profile');
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  await see('Contact your administrator');
}
