import { ExpoScanner, type ScannerProps } from '@runut/mobile/services/device/scanner';
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';
import { useConditions } from '../conditions';

// For a real webcam. Left to itself, expo-camera would fetch this reader from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(reader).uri } });
Object.assign(globalThis, { BarcodeDetector });

const FRAME_MS = 100;

/** Shows the panel's code on a box, and reports it over and over, as a camera does. */
function SimulatedScanner({ qrText, onCode }: ScannerProps & { qrText: string }) {
  const report = useEffectEvent(onCode);
  useEffect(() => {
    if (!qrText) return undefined;
    const frames = setInterval(() => report(qrText), FRAME_MS);
    return () => clearInterval(frames);
  }, [qrText]);
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center bg-[#5c4a33]">
      {qrText !== '' && <QRCode value={qrText} size={150} quietZone={16} />}
    </View>
  );
}

export function PanelScanner(props: ScannerProps) {
  const { camera, qrText } = useConditions();
  return camera === 'browser' ? (
    <ExpoScanner {...props} />
  ) : (
    <SimulatedScanner {...props} qrText={qrText} />
  );
}
