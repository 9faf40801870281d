import { LANGUAGES, type Trilingual } from '../languages';
import { CHINA } from '../place/countries';
import type { Shipment } from '../shipment/shipment';
import { BODY_BOTTOM, BODY_TOP, LEFT, RIGHT, rule } from './drawing';
import type { Body, LabelDrawing, QrCode, QrPlace } from './drawing';
import { flowBody } from './flow';
import { gridBody } from './grid';
import type { IssuedRange } from './label';
import { clearCorner, placeQr, qrCodeOf } from './qr';
import { emsOf, lineHeight, setLine, SMALL } from './typeset';
import { labelValues, type LabelFacts, type LabelValues } from './values';
import { inAllLanguages, LABEL_WORDS } from './wording';

/** A label's facts, with its serial once it has one. */
export type LabelContent = LabelFacts &
  Pick<Shipment, 'qcStatus'> &
  Partial<Pick<IssuedRange, 'serial' | 'verifyUrl'>> & { qrMask?: QrCode['mask'] };

const HEADING_TOP = 20;
const FOOT_TOP = 557;
const SERIAL_SIZE = 22;

// Room for the code and its clear space. The longest address gets modules of 5 dots, or of 4.
const LARGE_QR = 270;
const SMALL_QR = 212;
const USUAL_MODULES = 37;

/** The roomiest arrangement that holds the values. */
function bodyOf(values: LabelValues, modulesAcross: number): Body {
  const large = placeQr(modulesAcross, LARGE_QR);
  const small = placeQr(modulesAcross, SMALL_QR);
  const body =
    gridBody(values, large, { usual: 24, prominent: 30 }) ??
    gridBody(values, large, { usual: 22, prominent: 24 }) ??
    gridBody(values, large, { usual: SMALL, prominent: SMALL }) ??
    flowBody(values, large, { lines: 17 }) ??
    flowBody(values, large) ??
    flowBody(values, small) ??
    flowBody(values, small, { sharesLines: true }) ??
    flowBody(values, small, { sharesLines: true, keepsWords: false });
  if (!body) throw new Error('A value is longer than any form accepts, and overflows the label.');
  return body;
}

function heading(buyerCountry: string) {
  const { zh, en, id } = buyerCountry === CHINA ? LABEL_WORDS.toChina : LABEL_WORDS.toElsewhere;
  return [
    ...setLine(zh, { x: LEFT, top: HEADING_TOP + 2, size: 36, bold: false }),
    ...[en, id].flatMap((text, line) =>
      setLine(text, {
        x: RIGHT - emsOf(text, false) * SMALL,
        top: HEADING_TOP + line * lineHeight(SMALL),
        size: SMALL,
        bold: false,
      }),
    ),
  ];
}

function foot(serial: string, qrPlace: QrPlace) {
  const hint = inAllLanguages(LABEL_WORDS.scan);
  const hintWidth = emsOf(hint, false) * SMALL;
  const hintX = Math.min(RIGHT - hintWidth, qrPlace.x + (qrPlace.side - hintWidth) / 2);
  const size = Math.min(SERIAL_SIZE, Math.floor((hintX - SMALL - LEFT) / emsOf(serial, true)));
  return [
    ...setLine(serial, { x: LEFT, top: FOOT_TOP + SMALL - size, size, bold: true }),
    ...setLine(hint, { x: hintX, top: FOOT_TOP, size: SMALL, bold: false }),
  ];
}

/** A frame with a word in it, where the code will go. */
function inPlaceOfCode(words: Trilingual, { x, y, side }: QrPlace) {
  const [size, edge] = [40, 4];
  const top = y + (side - LANGUAGES.length * lineHeight(size)) / 2;
  return {
    texts: LANGUAGES.flatMap((language, line) =>
      setLine(words[language], {
        x: x + (side - emsOf(words[language], true) * size) / 2,
        top: top + line * lineHeight(size),
        size,
        bold: true,
      }),
    ),
    rules: [0, side - edge].flatMap((offset) => [
      { x, y: y + offset, width: side, height: edge },
      { x: x + offset, y, width: edge, height: side },
    ]),
  };
}

/** Lays out one label. Without a serial it has no code, and before a pass it is marked as a draft. */
export function describeLabel(content: LabelContent): LabelDrawing {
  const { serial = inAllLanguages(LABEL_WORDS.noSerial), verifyUrl, qcStatus } = content;
  const qrCode = verifyUrl === undefined ? undefined : qrCodeOf(verifyUrl, content.qrMask);
  const { qrPlace, ...body } = bodyOf(labelValues(content), qrCode?.modulesAcross ?? USUAL_MODULES);
  const texts = [...heading(content.buyerCountry), ...body.texts, ...foot(serial, qrPlace)];
  const rules = [rule(BODY_TOP - 5), ...body.rules, rule(BODY_BOTTOM + 3, clearCorner(qrPlace).x)];
  if (qrCode) return { texts, rules, qrPlace, qrCode };

  const mark = inPlaceOfCode(
    qcStatus === 'passed' ? LABEL_WORDS.qrCode : LABEL_WORDS.draft,
    qrPlace,
  );
  return { texts: [...texts, ...mark.texts], rules: [...rules, ...mark.rules], qrPlace };
}
