import { StyleSheet } from 'nativewind';
import { NativeModules } from 'react-native';

// Each library's own mock of its native half. jest-expo supplies those of Expo's modules.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// These libraries look for their native halves as soon as they are imported.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCWebViewModule',
  'RNMapsAirModule',
]) {
  NativeModules[name] = {};
}

// NativeWind stays off under Jest unless it is asked for. It touches a deprecated component as it loads.
const warn = jest.spyOn(console, 'warn').mockReturnValue(undefined);
jest.requireActual('react-native-css-interop/dist/runtime/components');
warn.mockRestore();
StyleSheet.registerCompiled(JSON.parse(process.env.NATIVE_STYLES));
