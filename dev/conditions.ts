import type { PermissionState } from '@runut/mobile/services/device/permissions';
import { useSyncExternalStore } from 'react';

/** The world around the pretend phone. The dev panel and the browser tests set it. */
export interface Conditions {
  serverUrl: string;
  /** `browser` uses the real adapter. `silent` never answers; `stale` repeats an old fix. */
  gps: 'simulated' | 'browser' | 'silent' | 'stale';
  lat: number;
  lng: number;
  accuracyM: number;
  camera: 'simulated' | 'browser';
  /** What the simulated camera takes. Noise is the picture that compresses worst. */
  shot: { width: number; height: number; isNoise?: boolean };
  /** The QR code held in front of the simulated camera. */
  qrText: string;
  locationPermission: PermissionState;
  cameraPermission: PermissionState;
  offline: boolean;
  hasMapKey: boolean;
}

const STORAGE_KEY = 'runut.conditions';
const CHANGED = 'runut:conditions';

const DEFAULTS: Conditions = {
  serverUrl: String(process.env.EXPO_PUBLIC_SERVER_URL),
  gps: 'simulated',
  lat: -0.812345,
  lng: 120.176543,
  accuracyM: 8,
  camera: 'simulated',
  shot: { width: 1200, height: 1600 },
  qrText: '',
  locationPermission: 'unasked',
  cameraPermission: 'unasked',
  offline: false,
  hasMapKey: true,
};

const stored = () => localStorage.getItem(STORAGE_KEY) ?? '{}';
const parse = (text: string) => JSON.parse(text) as Partial<Conditions>;

export const readConditions = (): Conditions => ({ ...DEFAULTS, ...parse(stored()) });

export function setConditions(change: Partial<Conditions>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...parse(stored()), ...change }));
  dispatchEvent(new Event(CHANGED));
}

export function watchConditions(listener: () => void): () => void {
  addEventListener(CHANGED, listener);
  return () => removeEventListener(CHANGED, listener);
}

export const useConditions = (): Conditions => ({
  ...DEFAULTS,
  ...parse(useSyncExternalStore(watchConditions, stored)),
});
