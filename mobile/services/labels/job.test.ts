import { issued, sampleLot, sampleShipment } from '@runut/domain/label/test/samples';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ApiError, unreachable } from '../api/api-error';
import { withSerials } from './issue';
import { sendLabels } from './job';

const shipment = issued(sampleShipment({ lots: [sampleLot({ boxes: 251 })] }), 1);

function reprint(serverError, wishes = []) {
  const kept = new Set(['from the last job']);
  const printed = [];
  const folder = {
    list: async () => [...kept].map((name) => ({ name })),
    remove: async (name) => kept.delete(name),
    adopt: async (_uri, name) => kept.add(name),
    uriOf: async (name) => name,
  };
  const device = {
    files: { folder: () => folder },
    printer: { toPdf: async () => 'temporary', print: async (uri) => printed.push(uri) },
    readFace: async () => '',
  };
  const done = sendLabels(
    { api: { issueLabels: () => Promise.reject(serverError) } },
    device,
    { shipment, boxesPerLabel: 1, from: 1, to: 251, outlet: 'print' },
    {
      signal: new AbortController().signal,
      onProgress: vi.fn(),
      afterPart: async () => wishes.shift(),
    },
  );
  return { done, printed, kept };
}

test('a part can be repeated before the next, and only this job’s files are kept', async () => {
  const { done, printed, kept } = reprint(unreachable(), ['again', 'next', 'next']);
  await done;
  const [first, second] = ['labels-CSQU3054383-1-250.pdf', 'labels-CSQU3054383-251-251.pdf'];
  expect(printed).toEqual([first, first, second]);
  expect([...kept]).toEqual([first, second]);
});

test('a hold that the phone has not heard of stops a reprint', async () => {
  const { done, printed } = reprint(new ApiError({ code: 'on_hold' }, 422));
  await expect(done).rejects.toThrow('on_hold');
  expect(printed).toEqual([]);
});

test('a reprint does not wait on a server that never answers', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const serials = withSerials({ api: { issueLabels: () => new Promise(vi.fn()) } }, shipment, 1);
  await vi.advanceTimersByTimeAsync(3000);
  expect(await serials).toBe(shipment);
});
