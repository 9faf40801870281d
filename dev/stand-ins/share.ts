import type { Share } from '@runut/mobile/services/device/share';

export const downloadInstead: Share = ({ uri, name }) => {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
};
