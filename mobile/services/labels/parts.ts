import { labelContents, type LabelSpan } from '@runut/domain/label/contents';
import { describeLabel } from '@runut/domain/label/describe';
import { facesOf, PAGE_POINTS, type QrCode } from '@runut/domain/label/drawing';
import type { Face } from '@runut/domain/label/font-coverage';
import type { Shipment } from '@runut/domain/shipment/shipment';
import type { Printer } from '../device/printer';
import { labelDocument, labelPage } from './html';

/** About 1.5 MB of HTML. A longer document costs more for each page, and strains a cheap phone. */
export const LABELS_PER_PART = 250;

// Labels are drawn on the thread that answers taps, so it gets a turn this often.
const BUSY_MS = 16;

export interface LabelOrder extends LabelSpan {
  shipment: Shipment;
  boxesPerLabel: number | null;
}

/** One PDF of an order. */
export interface Part {
  number: number;
  boxFrom: number;
  boxTo: number;
  uri: string;
}

interface Tools {
  printer: Pick<Printer, 'toPdf'>;
  readFace(face: Face): Promise<string>;
}

export interface Watcher {
  signal: AbortSignal;
  /** How many of the order's labels have been drawn. */
  onProgress(done: number): void;
}

export const partCount = ({ from, to }: LabelSpan) => Math.ceil((to - from + 1) / LABELS_PER_PART);

/** The HTML of one part. Undefined past the last, and once cancelled. */
async function drawPart({ readFace }: Tools, order: LabelOrder, watcher: Watcher, number: number) {
  const before = (number - 1) * LABELS_PER_PART;
  const from = order.from + before;
  const to = Math.min(order.to, from + LABELS_PER_PART - 1);
  const contents = labelContents(order.shipment, order.boxesPerLabel, { from, to });
  const [first, last] = [contents[0], contents[contents.length - 1]];
  if (!first || !last) return undefined;

  const pages: string[] = [];
  const faces: Record<string, string> = {};
  // The addresses of one lot differ only in their last digits, so the first one's mask suits them all.
  const masks: Record<string, QrCode['mask']> = {};
  let busySince = -Infinity;
  for (const content of contents) {
    if (performance.now() - busySince > BUSY_MS) {
      watcher.onProgress(before + pages.length);
      await new Promise<void>((resolve) => setTimeout(resolve));
      busySince = performance.now();
    }
    if (watcher.signal.aborted) return undefined;
    const drawing = describeLabel({ ...content, qrMask: masks[content.lotCode] });
    masks[content.lotCode] = drawing.qrCode?.mask;
    for (const face of facesOf(drawing)) faces[face] ??= await readFace(face);
    pages.push(labelPage(drawing));
  }
  watcher.onProgress(before + pages.length);
  return { number, boxFrom: first.boxFrom, boxTo: last.boxTo, html: labelDocument(pages, faces) };
}

/**
 * Returns a function that gives the order's next PDF, or undefined when there is none. The next part
 * is drawn while one is rendered and handed over, so memory holds two parts however long the run.
 */
export function labelParts(tools: Tools, order: LabelOrder, watcher: Watcher) {
  let ahead: ReturnType<typeof drawPart> | undefined;
  return async (): Promise<Part | undefined> => {
    const drawn = await (ahead ?? drawPart(tools, order, watcher, 1));
    if (!drawn || watcher.signal.aborted) return undefined;
    const { html, ...part } = drawn;
    ahead = drawPart(tools, order, watcher, part.number + 1);
    // Its failure is reported if that part is ever asked for.
    ahead.catch(() => undefined);
    return { ...part, uri: await tools.printer.toPdf({ html, ...PAGE_POINTS }) };
  };
}
