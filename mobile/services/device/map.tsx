import type { Point } from '@runut/domain/place/location';
import { useEffect, useRef, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { COLORS } from '../../constants/theme';

export interface PinMapProps {
  pin: Point;
  /** What a screen reader calls the pin. */
  label: string;
  /** Makes the pin draggable. Without it the map is a still picture, which a scroll passes over. */
  onMove?(pin: Point): void;
}

/** A map that fills its parent. It must not be mounted without a map key. */
export type PinMap = ComponentType<PinMapProps>;

// About 450 m across.
const SPAN = { latitudeDelta: 0.004, longitudeDelta: 0.004 };

export function GooglePinMap({
  pin: { lat: latitude, lng: longitude },
  label,
  onMove,
}: PinMapProps) {
  const map = useRef<MapView>(null);
  const isLive = onMove !== undefined;

  // Moving only the centre keeps the zoom that the user chose.
  useEffect(() => {
    map.current?.animateCamera({ center: { latitude, longitude } });
  }, [latitude, longitude]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      mapType="hybrid"
      initialRegion={{ latitude, longitude, ...SPAN }}
      scrollEnabled={isLive}
      zoomEnabled={isLive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={[StyleSheet.absoluteFill, { pointerEvents: isLive ? 'auto' : 'none' }]}
    >
      <Marker
        aria-label={label}
        coordinate={{ latitude, longitude }}
        pinColor={COLORS.durian}
        draggable={isLive}
        onDragEnd={({ nativeEvent: { coordinate: to } }) =>
          onMove?.({ lat: to.latitude, lng: to.longitude })
        }
      />
    </MapView>
  );
}
