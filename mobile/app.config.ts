import type { ExpoConfig } from 'expo/config';
import colors from './constants/colors.json' with { type: 'json' };
import type { Environment } from './environment/environment';
import { readBuildSettings } from './native/build-settings.cjs';
import iosTexts from './native/ios-texts.json' with { type: 'json' };
import manifest from './package.json' with { type: 'json' };

// The project template and the libraries ask for these, and the app uses none of them.
const BLOCKED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const MARK = './assets/images/mark.png';

export default function configure(): ExpoConfig {
  const { version } = manifest;
  const { isDevelopment, apiUrl, verifyBaseUrl, mapKey, appId, buildNumber } = readBuildSettings(
    process.env,
  );
  const environment: Environment = {
    apiUrl,
    verifyBaseUrl,
    hasMapKey: mapKey !== undefined,
    appVersion: `${version} (${buildNumber})`,
  };
  return {
    name: isDevelopment ? 'Runut Dev' : 'Runut',
    slug: 'runut',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/images/icon.png',
    locales: iosTexts,
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: colors.plum },
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: isDevelopment,
        },
      },
    },
    plugins: [
      ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: colors.plum }],
      ['expo-build-properties', { android: { usesCleartextTraffic: isDevelopment } }],
      [
        'expo-camera',
        {
          cameraPermission: iosTexts.en.ios.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: iosTexts.en.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        '@react-native-community/datetimepicker',
        { android: { datePicker: { colorAccent: { light: colors.plum } } } },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapKey, iosGoogleMapsApiKey: mapKey }],
      './native/without-icloud-backup.cjs',
    ],
    extra: { environment },
  };
}
