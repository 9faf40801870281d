import {
  expoPermissions,
  type Capability,
  type Permissions,
} from '@runut/mobile/services/device/permissions';
import { readConditions, setConditions } from '../conditions';

const isBrowsers = (capability: Capability) =>
  readConditions()[capability === 'location' ? 'gps' : 'camera'] === 'browser';

/** The panel's permissions for a simulated device, and the browser's for a real one. */
export const panelPermissions: Permissions = {
  check: (capability) =>
    isBrowsers(capability)
      ? expoPermissions.check(capability)
      : Promise.resolve(readConditions()[`${capability}Permission`]),
  async request(capability) {
    if (isBrowsers(capability)) return expoPermissions.request(capability);
    if ((await panelPermissions.check(capability)) === 'denied') return 'denied';
    setConditions({ [`${capability}Permission`]: 'granted' });
    return 'granted';
  },
  openSettings: () =>
    Promise.resolve().then(() =>
      alert('A phone would open its settings. Here, use the dev panel.'),
    ),
};
