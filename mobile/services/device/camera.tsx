import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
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

// Left alone, Android takes the sensor's largest size and holds two whole bitmaps to rotate it:
// 400 MB for 50 MP. This is 5 MP, or the nearest size below. iOS takes only its own names for sizes.
const PICTURE_SIZE = Platform.select({ android: '2592x1944' });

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
      pictureSize={PICTURE_SIZE}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}
