import { CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

export interface ScannerProps {
  /** Called again and again while a code is in view. */
  onCode(text: string): void;
}

/** A live view that fills its parent and reads QR codes. */
export type Scanner = ComponentType<ScannerProps>;

export const ExpoScanner = ({ onCode }: ScannerProps) => (
  <CameraView
    barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
    onBarcodeScanned={({ data }) => onCode(data)}
    style={StyleSheet.absoluteFill}
  />
);
