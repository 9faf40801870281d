import type { PhotoStamp } from '@runut/domain/photo/photo';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '../../../services/device/images';
import { Banner } from './Banner';

const SENSOR = 3 / 4;

interface Props {
  /** What the banner would say now. */
  stamp?: PhotoStamp;
  /** Laid over the picture, so that it keeps its size as they come and go. */
  notices: ReactNode;
  children: ReactNode;
}

/** Frames the live camera in the sensor's proportions: what the user sees is what is kept. */
export function Viewfinder({ stamp, notices, children }: Props) {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const width = Math.min(room.width, room.height * SENSOR);
  const picture = { width, height: width / SENSOR };
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {width > 0 && (
        <View className="overflow-hidden bg-night-card" style={picture}>
          {children}
          {stamp && <Banner stamp={stamp} picture={picture} />}
        </View>
      )}
      <View className="absolute inset-x-5 top-2 gap-2">{notices}</View>
    </View>
  );
}
