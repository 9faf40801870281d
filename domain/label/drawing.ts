import type { QRCodeMaskPattern } from 'qrcode';
import type { Face } from './font-coverage';

// A label is measured in the dots of a 203 dpi printer, from its top left corner. Rules and QR
// modules then fall on whole dots, and print with even widths.
export const DOTS_PER_INCH = 203;

/** 100 × 75 mm, as near as the whole points that Android prints in allow: 99.8 × 75.1 mm. */
export const PAGE_POINTS = { width: 283, height: 213 };
export const PAGE = { width: 798, height: 600 };

/** The edges that ink keeps within, 3 mm from the sides, because stock wanders in a printer. */
export const LEFT = 24;
export const RIGHT = 774;

/** The fields lie between the heading's rule and the serial's. */
export const BODY_TOP = 76;
export const BODY_BOTTOM = 546;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Text in one face, starting at `x` on the baseline `y`. */
export interface TextRun {
  text: string;
  face: Face;
  x: number;
  y: number;
  size: number;
  width: number;
}

/** The square of a QR code, without the clear space around it. */
export interface QrPlace {
  x: number;
  y: number;
  side: number;
  moduleSide: number;
}

export interface QrCode {
  url: string;
  modulesAcross: number;
  /** Row by row; 1 is black. */
  modules: Uint8Array;
  mask: QRCodeMaskPattern | undefined;
}

/** The fields of a label, placed around its QR code. */
export interface Body {
  texts: TextRun[];
  rules: Box[];
  qrPlace: QrPlace;
}

/** All that is on a label. The PDF and the preview each draw this, and decide nothing themselves. */
export interface LabelDrawing extends Body {
  /** Absent until the label has a serial. */
  qrCode?: QrCode;
}

export const rule = (y: number, right = RIGHT): Box => ({
  x: LEFT,
  y: Math.round(y),
  width: right - LEFT,
  height: 2,
});

export const facesOf = ({ texts }: LabelDrawing): Face[] => [
  ...new Set(texts.map(({ face }) => face)),
];
