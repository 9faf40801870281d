import { issued, sampleLot, sampleShipment } from '@runut/domain/label/test/samples';
import { expect, test, vi } from 'vitest';
import { labelParts } from './parts';

const shipment = issued(
  sampleShipment({
    lots: [sampleLot({ boxes: 19_999 }), sampleLot({ boxes: 1, orchardName: '龘' })],
  }),
  1,
);

function start(span) {
  const controller = new AbortController();
  const onProgress = vi.fn();
  const toPdf = vi.fn(async ({ html }) => html);
  const tools = { printer: { toPdf }, readFace: async (face) => face };
  const order = { shipment, boxesPerLabel: 1, ...span };
  return {
    controller,
    onProgress,
    toPdf,
    next: labelParts(tools, order, { signal: controller.signal, onProgress }),
  };
}

test('parts follow on from each other, and each inlines only the faces that it draws', async () => {
  const { next } = start({ from: 19_749, to: 20_000 });
  const summary = ({ boxFrom, boxTo, uri: html }) => [
    boxFrom,
    boxTo,
    html.match(/<svg>/g).length,
    ...html.match(/(?<=base64,)\w+/g),
  ];
  expect(summary(await next())).toEqual([19_749, 19_998, 250, 'captions', 'bold']);
  expect(summary(await next())).toEqual([19_999, 20_000, 2, 'captions', 'bold', 'rare16']);
  expect(await next()).toBeUndefined();
});

test('the largest run is drawn only one part ahead', async () => {
  const { next, onProgress, controller, toPdf } = start({ from: 1, to: 20_000 });
  const drawnAhead = new Promise((resolve) =>
    onProgress.mockImplementation((done) => done === 500 && resolve()),
  );
  await next();
  await drawnAhead;
  controller.abort();
  expect(await next()).toBeUndefined();
  expect(onProgress).toHaveBeenLastCalledWith(500);
  expect(toPdf).toHaveBeenCalledOnce();
});

test('a cancel during a part makes no PDF of it', async () => {
  const { next, onProgress, controller, toPdf } = start({ from: 1, to: 250 });
  onProgress.mockImplementation(() => controller.abort());
  expect(await next()).toBeUndefined();
  expect(toPdf).not.toHaveBeenCalled();
});
