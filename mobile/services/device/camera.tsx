import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { Picture } from './images';

export interface Shutter {
  /** Writes a temporary file whose pixels are upright. */
  take(): Promise<Picture>;
}

export interface CameraProps {
  shutter: Ref<Shutter>;
  onReady(): void;
  /** There is no camera, or another app holds it. */
  onFail(): void;
}

/** A live view that fills its parent. */
export type Camera = ComponentType<CameraProps>;

export function ExpoCamera({ shutter, onReady, onFail }: CameraProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(shutter, () => ({
    // With `skipProcessing` or `exif`, the pixels would be left unrotated.
    take: () =>
      view.current?.takePictureAsync() ?? Promise.reject(new Error('The camera is closed')),
  }));
  return (
    <CameraView
      ref={view}
      facing="back"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}
