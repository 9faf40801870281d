import { expect, test } from '@playwright/test';
import { readFaceFile } from '@runut/dev/fonts/source';
import { renderPdf } from '@runut/dev/server/pdf';
import { labelContents } from '@runut/domain/label/contents';
import { describeLabel } from '@runut/domain/label/describe';
import {
  issued,
  longestShipment,
  sampleLot,
  sampleShipment,
} from '@runut/domain/label/test/samples';
import { labelValues } from '@runut/domain/label/values';
import { labelParts } from '../../mobile/services/labels/parts';
import { readPdf } from '../support/pdf';

/** A shipment's labels through the app's own code, as PDF, beside what they ought to show. */
async function print(browser, shipment, only = undefined) {
  const [{ boxesPerLabel, labelCount }] = shipment.labelRuns;
  const order = { shipment, boxesPerLabel, from: 1, to: labelCount };
  const tools = { printer: { toPdf: (job) => renderPdf(browser, job) }, readFace: readFaceFile };
  const watcher = { signal: new AbortController().signal, onProgress: () => undefined };
  const { uri: bytes } = await labelParts(tools, order, watcher)();
  const fonts = new Set(bytes.toString('latin1').match(/(?<=BaseFont \/\w+\+)[A-Za-z]+/g));
  const contents = labelContents(shipment, boxesPerLabel, order);
  // These samples have one lot code, so their labels share the first one's mask.
  const qrMask = describeLabel(contents[0]).qrCode.mask;
  return {
    ...(await readPdf(bytes, only)),
    fonts,
    contents: contents.map((content) => ({ ...content, qrMask })),
  };
}

function dotsIn(page, { x, y, width, height }) {
  return Array.from({ length: width * height }, (_, at) =>
    page.isBlack(Math.round(x) + (at % width), y + Math.floor(at / width)),
  );
}

/** Dots of the code, and of four clear modules around it, that came out the wrong colour. */
function wrongCodeDots(page, { qrPlace: { x, y, side, moduleSide }, qrCode }) {
  const clear = 4 * moduleSide;
  const width = side + 2 * clear;
  return dotsIn(page, { x: x - clear, y: y - clear, width, height: width }).filter(
    (isBlack, at) => {
      const [column, row] = [at % width, at / width].map((dot) => Math.floor(dot / moduleSide) - 4);
      const isInside = column >= 0 && column < qrCode.modulesAcross;
      return isBlack !== (isInside && qrCode.modules[row * qrCode.modulesAcross + column] === 1);
    },
  ).length;
}

/** Ink outside every box that the layout measured, which would mean that its widths are wrong. */
function strayDots(page, { texts, rules, qrPlace }) {
  const boxes = [
    ...texts.map(({ x, y, size, width }) => ({
      x: x - 1,
      y: y - size,
      width: width + 2,
      height: size * 1.3,
    })),
    ...rules,
    { ...qrPlace, width: qrPlace.side, height: qrPlace.side },
  ];
  const { width, height } = page.image;
  const isMeasured = (x, y) =>
    boxes.some(
      (box) => x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height,
    );
  return dotsIn(page, { x: 0, y: 0, width, height }).filter(
    (isBlack, at) => isBlack && !isMeasured(at % width, Math.floor(at / width)),
  ).length;
}

const SHIPMENTS = {
  'ordinary values': issued(sampleShipment(), 15),
  'markup in a name': issued(
    sampleShipment({ packingHouseName: '</text><svg> &lt; "a" $& <!--' }),
    null,
  ),
  'the longest Chinese values': longestShipment('龘榴莲鑫果园'),
  'the longest Latin values': longestShipment('W'),
};

for (const [name, shipment] of Object.entries(SHIPMENTS)) {
  test(`${name} print whole at 203 dpi, with a clean code`, async ({ browser }) => {
    const { pages, contents, fonts } = await print(browser, shipment);
    expect(pages.map(({ qr }) => qr)).toEqual(contents.map(({ verifyUrl }) => verifyUrl));
    expect(fonts).toEqual(new Set(['RunutCut']));
    for (const [index, page] of pages.entries()) {
      expect(Math.abs(page.widthMm - 100)).toBeLessThan(0.2);
      expect(Math.abs(page.heightMm - 75)).toBeLessThan(0.2);
      for (const value of [
        ...Object.values(labelValues(contents[index])),
        contents[index].serial,
      ]) {
        expect(page.text.replace(/\s/g, '')).toContain(value.replace(/\s/g, ''));
      }
      const drawing = describeLabel(contents[index]);
      expect([wrongCodeDots(page, drawing), strayDots(page, drawing)]).toEqual([0, 0]);
    }
  });
}

test('a full part has exactly one page a label, and the last lies where the first does', async ({
  browser,
}) => {
  const shipment = issued(sampleShipment({ lots: [sampleLot({ boxes: 250 })] }), 1);
  const { pageCount, pages, contents } = await print(browser, shipment, [1, 250]);
  expect(pageCount).toBe(250);
  expect(pages.map(({ qr }) => qr)).toEqual([contents[0].verifyUrl, contents.at(-1).verifyUrl]);
  expect(wrongCodeDots(pages[1], describeLabel(contents.at(-1)))).toBe(0);
});

test('uncommon Chinese characters are drawn, each as itself', async ({ browser }) => {
  const names = [...'果鑫龘犇槤㐀䶮𫘝ド'];
  const lots = names.map((orchardName) => sampleLot({ orchardName }));
  const { pages, contents, fonts } = await print(browser, issued(sampleShipment({ lots }), null));
  const glyphs = pages.map((page, index) => {
    const { x, y, size } = describeLabel(contents[index]).texts.find(
      ({ text }) => text === names[index],
    );
    return dotsIn(page, { x, y: y - size + 3, width: size, height: size });
  });
  // A missing glyph would come from a system font, or be blank, or be the same box as another.
  expect(fonts).toEqual(new Set(['RunutCut']));
  expect(Math.min(...glyphs.map((dots) => dots.filter(Boolean).length))).toBeGreaterThan(40);
  expect(new Set(glyphs.map(String)).size).toBe(names.length);
});
