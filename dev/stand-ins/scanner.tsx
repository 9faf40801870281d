export { ExpoScanner as PanelScanner } from '@runut/mobile/services/device/scanner';
