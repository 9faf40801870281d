import { CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

export interface ScannerProps {
  isTorchOn: boolean;
  /** Called again and again while a code is in view. */
  onCode(text: string): void;
  /** The camera did not start. */
  onFault(): void;
}

/** A live view that fills its parent and reads QR codes. */
export type Scanner = ComponentType<ScannerProps>;

export const ExpoScanner = ({ isTorchOn, onCode, onFault }: ScannerProps) => (
  <CameraView
    barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
    enableTorch={isTorchOn}
    onBarcodeScanned={({ data }) => onCode(data)}
    onMountError={() => onFault()}
    style={StyleSheet.absoluteFill}
  />
);
