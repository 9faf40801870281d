import type { Point } from '@runut/domain/place/location';
import * as Location from 'expo-location';

export interface Fix extends Point {
  accuracyM: number | null;
  /** The receiver's time for the fix, which can differ from the phone's clock. */
  timestamp: number;
  mocked: boolean;
}

export interface Gps {
  /** Runs the receiver until the returned function is called. */
  watch(onFix: (fix: Fix) => void): Promise<() => void>;
}

export const expoGps: Gps = {
  async watch(onFix) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.Highest, distanceInterval: 0, timeInterval: 1000 },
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
