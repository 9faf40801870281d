import './global.css';
import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { createElement } from 'react';
import { App } from './app/App';
import { createRuntime } from './app/runtime';
import { readEnvironment } from './environment/environment';
import { createHttpApi } from './services/api/http-api';
import { ExpoCamera } from './services/device/camera';
import { NativeDatePicker } from './services/device/date-picker';
import { expoFiles } from './services/device/files';
import { readBundledFace } from './services/device/fonts';
import { expoImages } from './services/device/images';
import { expoGps } from './services/device/location';
import { GooglePinMap } from './services/device/map';
import { netInfoNetwork } from './services/device/network';
import { expoPermissions } from './services/device/permissions';
import { expoPrinter } from './services/device/printer';
import { expoRandom } from './services/device/random';
import { ExpoScanner } from './services/device/scanner';
import { expoSecrets } from './services/device/secrets';
import { expoShare } from './services/device/share';
import { expoSqlite } from './services/device/sqlite';
import { NativeWebPage } from './services/device/web-page';
import type { Services } from './services/services';

const environment = readEnvironment();

const services: Services = {
  environment,
  connect: (tokens) => createHttpApi(environment.apiUrl, tokens),
  device: {
    sqlite: expoSqlite,
    secrets: expoSecrets,
    files: expoFiles,
    network: netInfoNetwork(environment.apiUrl),
    random: expoRandom,
    permissions: expoPermissions,
    gps: expoGps,
    images: expoImages,
    printer: expoPrinter,
    readFace: readBundledFace,
    share: expoShare,
    languages: getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    Camera: ExpoCamera,
    Scanner: ExpoScanner,
    PinMap: GooglePinMap,
    WebPage: NativeWebPage,
    DatePicker: NativeDatePicker,
  },
};

const runtime = createRuntime(services);

registerRootComponent(() => createElement(App, { runtime }));
