export { ExpoCamera as PanelCamera } from '@runut/mobile/services/device/camera';
