import type { Environment } from '../environment/environment';
import type { Api, TokenKeeper } from './api/api';
import type { Device } from './device/device';

/** Everything outside the app. An entry point builds these and hands them to `createRuntime`. */
export interface Services {
  environment: Environment;
  device: Device;
  /** The server, as the holder of these tokens. Without any, only signing in works. */
  connect(tokens?: TokenKeeper): Api;
}
