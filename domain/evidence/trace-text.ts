import { tidyCode } from '../input/text';
import { readSerial, withoutLookAlikes } from '../label/serial';

/** What one piece of typed or scanned text could be. The server looks for each. */
export interface Readings {
  /** Its letters and digits alone, as container, seal and GACC numbers are compared. */
  bare: string;
  serial?: string;
  lotCode?: string;
  /** What the codes of one orchard's lots of one day begin with. */
  lotCodeStem?: string;
}

const LOT_CODE = /^([A-Z]{3})([A-Z]{2})([\dOIL]{8})([A-Z\d]{4})([\dOIL]{0,5})(P?)$/;

function readLotCode(bare: string): Pick<Readings, 'lotCode' | 'lotCodeStem'> {
  const [, commodity, region, date, orchard, sequence, provisional] = LOT_CODE.exec(bare) ?? [];
  if (!date || !orchard) return {};
  const stem = [commodity, region, withoutLookAlikes(`${date}-${orchard}-`)].join('-');
  // A provisional code's sequence may not be the final one, so it stands for the whole day.
  if (!sequence || provisional) return { lotCodeStem: stem };
  return { lotCode: stem + withoutLookAlikes(sequence).padStart(3, '0') };
}

/** Reads a code in any letter case, with any separators or none, or a label's whole QR address. */
export function readTraceText(text: string): Readings {
  const bare = tidyCode(text).replace(/[^\p{L}\p{N}]/gu, '');
  return { bare, serial: readSerial(text), ...readLotCode(bare) };
}
