import type { Camera } from './camera';
import type { DatePicker } from './date-picker';
import type { Files } from './files';
import type { ReadFace } from './fonts';
import type { Images } from './images';
import type { Gps } from './location';
import type { PinMap } from './map';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { Printer } from './printer';
import type { Random } from './random';
import type { Scanner } from './scanner';
import type { Secrets } from './secrets';
import type { Share } from './share';
import type { Sqlite } from './sqlite';
import type { WebPage } from './web-page';

/** What the phone can do. Each adapter is thin: every decision is made above it, where tests reach. */
export interface Device {
  sqlite: Sqlite;
  secrets: Secrets;
  files: Files;
  network: Network;
  random: Random;
  permissions: Permissions;
  gps: Gps;
  images: Images;
  printer: Printer;
  readFace: ReadFace;
  share: Share;
  /** The phone's languages, most preferred first, such as `id`. */
  languages: readonly string[];
  Camera: Camera;
  Scanner: Scanner;
  PinMap: PinMap;
  WebPage: WebPage;
  DatePicker: DatePicker;
}
