export { expoPrinter as browserPrinter } from '@runut/mobile/services/device/printer';
