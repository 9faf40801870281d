import { expoGps, type Gps } from '@runut/mobile/services/device/location';
import { readConditions } from '../conditions';

const FIX_EVERY_MS = 400;
const STALE_AGE_MS = 600_000;

/** Stands for the location icon in a phone's status bar, where the browser tests look for it. */
const showRunning = (isRunning: boolean) => document.body.toggleAttribute('data-gps-on', isRunning);

export const panelGps: Gps = {
  watch(onFix) {
    if (readConditions().gps === 'browser') return expoGps.watch(onFix);
    const staleTime = Date.now() - STALE_AGE_MS;
    const timer = setInterval(() => {
      const { gps, lat, lng, accuracyM } = readConditions();
      if (gps === 'silent') return;
      onFix({
        lat,
        lng,
        accuracyM,
        mocked: false,
        timestamp: gps === 'stale' ? staleTime : Date.now(),
      });
    }, FIX_EVERY_MS);
    showRunning(true);
    return Promise.resolve(() => {
      clearInterval(timer);
      showRunning(false);
    });
  },
};
