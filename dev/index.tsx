import '@expo/metro-runtime';
import './global.css';
import { App } from '@runut/mobile/app/App';
import { createRuntime } from '@runut/mobile/app/runtime';
import { createHttpApi } from '@runut/mobile/services/api/http-api';
import { expoImages } from '@runut/mobile/services/device/images';
import { netInfoNetwork } from '@runut/mobile/services/device/network';
import { expoRandom } from '@runut/mobile/services/device/random';
import { expoSqlite } from '@runut/mobile/services/device/sqlite';
import type { Services } from '@runut/mobile/services/services';
import { registerRootComponent } from 'expo';
import { readConditions, setConditions } from './conditions';
import { Workbench } from './panel/Workbench';
import { PanelCamera } from './stand-ins/camera';
import { BrowserDatePicker } from './stand-ins/date-picker';
import { browserFiles } from './stand-ins/files';
import { fetchFace } from './stand-ins/fonts';
import { panelGps } from './stand-ins/gps';
import { SketchMap } from './stand-ins/map';
import { switchableApi, switchableNetwork } from './stand-ins/network';
import { panelPermissions } from './stand-ins/permissions';
import { browserPrinter } from './stand-ins/printer';
import { PanelScanner } from './stand-ins/scanner';
import { browserSecrets } from './stand-ins/secrets';
import { downloadInstead } from './stand-ins/share';
import { FramedWebPage } from './stand-ins/web-page';

const { serverUrl, hasMapKey } = readConditions();

const services: Services = {
  environment: {
    apiUrl: serverUrl,
    verifyBaseUrl: `${serverUrl}/verify`,
    hasMapKey,
    appVersion: 'dev',
  },
  connect: (tokens) => switchableApi(createHttpApi(serverUrl, tokens)),
  device: {
    sqlite: expoSqlite,
    secrets: browserSecrets,
    files: browserFiles,
    network: switchableNetwork(netInfoNetwork(serverUrl)),
    random: expoRandom,
    permissions: panelPermissions,
    gps: panelGps,
    images: expoImages,
    printer: browserPrinter,
    readFace: fetchFace,
    share: downloadInstead,
    languages: navigator.languages.map((tag) => new Intl.Locale(tag).language),
    Camera: PanelCamera,
    Scanner: PanelScanner,
    PinMap: SketchMap,
    WebPage: FramedWebPage,
    DatePicker: BrowserDatePicker,
  },
};

const runtime = createRuntime(services);

// For the browser tests.
Object.assign(window, { setConditions });

registerRootComponent(() => (
  <Workbench>
    <App runtime={runtime} />
  </Workbench>
));
