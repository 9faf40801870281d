import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

export type Capability = 'camera' | 'location';
export type PermissionState = 'granted' | 'unasked' | 'denied';

export interface Permissions {
  check(capability: Capability): Promise<PermissionState>;
  request(capability: Capability): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

const CALLS = {
  camera: {
    check: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  location: {
    check: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
};

export const expoPermissions: Permissions = {
  async check(capability) {
    const { granted, canAskAgain } = await CALLS[capability].check();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },
  request: async (capability) =>
    (await CALLS[capability].request()).granted ? 'granted' : 'denied',
  openSettings: () => Linking.openSettings(),
};
