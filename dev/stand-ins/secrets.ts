import type { Secrets } from '@runut/mobile/services/device/secrets';

const slot = (key: string) => `runut.secret.${key}`;

export const browserSecrets: Secrets = {
  get: (key) => Promise.resolve(localStorage.getItem(slot(key))),
  set: (key, value) => Promise.resolve().then(() => localStorage.setItem(slot(key), value)),
  remove: (key) => Promise.resolve().then(() => localStorage.removeItem(slot(key))),
};
