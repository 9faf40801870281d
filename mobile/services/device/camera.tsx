import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { Picture } from './images';

export interface Shutter {
  take(): Promise<Picture>;
}

export interface CameraProps {
  shutter: Ref<Shutter>;
  onReady(): void;
}

/** A live view that fills its parent. */
export type Camera = ComponentType<CameraProps>;

export function ExpoCamera({ shutter, onReady }: CameraProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(shutter, () => ({
    take: () =>
      view.current?.takePictureAsync() ?? Promise.reject(new Error('The camera is closed')),
  }));
  return (
    <CameraView ref={view} facing="back" onCameraReady={onReady} style={StyleSheet.absoluteFill} />
  );
}
