import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { DOTS_PER_INCH } from '@runut/domain/label/drawing';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left to itself, the reader fetches its code from a CDN.
const READER = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(READER)).buffer } });

/** A page as a thermal printer would put it on paper: every dot black or white. */
async function printPage(page) {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const text = page.getText();
  const [width, height] = [originalWidth, originalHeight].map((points) =>
    Math.round((points / 72) * DOTS_PER_INCH),
  );
  const { data: grey } = await page.render({ width, height, colorSpace: 'Gray' });
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  grey.forEach((level, at) => level < 128 && data.fill(0, at * 4, at * 4 + 3));
  const image = { data, width, height };
  const [code] = await readBarcodes(image, { formats: ['QRCode'], tryHarder: false });
  return {
    widthMm: (originalWidth / 72) * 25.4,
    heightMm: (originalHeight / 72) * 25.4,
    text,
    /** What its QR code decodes to, if it has one. */
    qr: code?.text,
    /** RGBA pixels. */
    image,
    isBlack: (x, y) => data[(y * width + x) * 4] === 0,
  };
}

/** Prints a PDF's pages at 203 dpi: all of them, or those numbered in `only`, counting from 1. */
export async function readPdf(bytes, only = undefined) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  try {
    const pageCount = document.getPageCount();
    const pages = [];
    for (const number of only ?? Array.from({ length: pageCount }, (_, index) => index + 1)) {
      pages.push(await printPage(document.getPage(number - 1)));
    }
    return { pageCount, pages };
  } finally {
    document.destroy();
    library.destroy();
  }
}
