import type { Point } from '@runut/domain/place/location';
import * as Location from 'expo-location';

export interface Fix extends Point {
  accuracyM: number | null;
  /** The receiver's time for the fix, which can differ from the phone's clock. */
  timestamp: number;
  mocked: boolean;
}

export interface Gps {
  /** Runs the receiver until the returned function is called. Rejects if location is switched off. */
  watch(onFix: (fix: Fix) => void): Promise<() => void>;
}

const EVERY_FIX: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog sends the app to the back. Coming to the front starts a new watch, so
  // declining it would bring it up again without end.
  mayShowUserSettingsDialog: false,
};

export const expoGps: Gps = {
  async watch(onFix) {
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off');
    const subscription = await Location.watchPositionAsync(
      EVERY_FIX,
      ({ coords, timestamp, mocked = false }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp,
          mocked,
        }),
    );
    return () => subscription.remove();
  },
};
