import { create } from 'qrcode';
import { RIGHT, type QrCode, type QrPlace } from './drawing';

/** Survives the loss of about 15% of the code to scuffs and wet boxes. */
export const QR_ERROR_CORRECTION = 'M';

const CLEAR_MODULES = 4;
const CLEAR_BOTTOM = 556;

/** Any of the eight masks is valid. Trying them all is most of a label's cost on a phone. */
export function qrCodeOf(url: string, mask?: QrCode['mask']): QrCode {
  const { modules, maskPattern } = create(url, {
    errorCorrectionLevel: QR_ERROR_CORRECTION,
    maskPattern: mask,
  });
  return { url, modulesAcross: modules.size, modules: modules.data, mask: maskPattern };
}

/** The largest code of whole-dot modules that fits, clear space included, in a square of `room`. */
export function placeQr(modulesAcross: number, room: number): QrPlace {
  const moduleSide = Math.floor(room / (modulesAcross + 2 * CLEAR_MODULES));
  const side = moduleSide * modulesAcross;
  return { x: RIGHT - side, y: CLEAR_BOTTOM - CLEAR_MODULES * moduleSide - side, side, moduleSide };
}

/** The top left corner of the clear space, which nothing may enter. */
export const clearCorner = ({ x, y, moduleSide }: QrPlace) => ({
  x: x - CLEAR_MODULES * moduleSide,
  y: y - CLEAR_MODULES * moduleSide,
});
