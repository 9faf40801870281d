import type { Point } from '@runut/domain/place/location';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

export interface PinMapProps {
  pin: Point;
  /** Makes the pin draggable. */
  onMove?(pin: Point): void;
}

/** A map that fills its parent. It must not be mounted without a map key. */
export type PinMap = ComponentType<PinMapProps>;

export function GooglePinMap({ pin, onMove }: PinMapProps) {
  const coordinate = { latitude: pin.lat, longitude: pin.lng };
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      region={{ ...coordinate, latitudeDelta: 0.004, longitudeDelta: 0.004 }}
      style={StyleSheet.absoluteFill}
    >
      <Marker
        coordinate={coordinate}
        draggable={onMove !== undefined}
        onDragEnd={({ nativeEvent: { coordinate: to } }) =>
          onMove?.({ lat: to.latitude, lng: to.longitude })
        }
      />
    </MapView>
  );
}
