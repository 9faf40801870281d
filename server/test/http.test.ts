import { randomUUID } from 'node:crypto';
import { Validator } from '@seriousme/openapi-schema-validator';
import { afterAll, expect, test } from 'vitest';
import { addLot, addOrchard } from './records';
import { lotInput, photoForm, sampleJpeg, shipmentInput } from './samples';
import { startTestServer } from './server';

const server = await startTestServer();
afterAll(server.close);
const grower = await server.as('operator');
const description = await server.stranger.must('GET', '/openapi.json');

test('/openapi.json is valid OpenAPI 3.1', async () => {
  const validator = new Validator();
  expect(await validator.validate(structuredClone(description))).toEqual({ valid: true });
  expect(validator.version).toBe('3.1');
});

test('every text and list that a call takes has a stated limit', () => {
  const LIMITS = ['maxLength', 'maxItems', 'enum', 'pattern', 'format'];
  function unlimited(node, path) {
    if (typeof node !== 'object' || node === null) return [];
    const isOpen =
      ['string', 'array'].includes(node.type) && !LIMITS.some((limit) => limit in node);
    const inner = Object.entries(node).flatMap(([key, value]) =>
      unlimited(value, `${path}/${value?.name ?? key}`),
    );
    return isOpen ? [path, ...inner] : inner;
  }
  const operations = Object.values(description.paths).flatMap(Object.values);
  expect(operations.length).toBeGreaterThan(40);
  expect(
    operations.flatMap(({ operationId, parameters, requestBody }) =>
      unlimited({ parameters, requestBody }, operationId),
    ),
  ).toEqual([]);
});

test.each(['/health', '/verify', '/admin/sign-in', '/nowhere'])(
  '%s sends HSTS and a strict policy',
  async (path) => {
    const { headers } = await server.stranger.get(path);
    expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  },
);

test('an edit is made even when its JSON is sent under another content type', async () => {
  const { id } = await addOrchard(grower);
  const asCurlSends = { 'content-type': 'application/x-www-form-urlencoded' };
  expect((await grower.patch(`/orchards/${id}`, { name: 'Baru' }, asCurlSends)).body.name).toBe(
    'Baru',
  );
});

test('a body past the limit is refused with that limit', async () => {
  const { status, body } = await grower.post('/orchards', { name: 'x'.repeat(200_000) });
  expect([status, body.params]).toEqual([413, { limit: 200_000 }]);
});

test('another photo under a used key is refused, not taken for a repeat', async () => {
  const { id } = await addLot(grower);
  const upload = async () =>
    grower.post(
      `/lots/${id}/photos`,
      photoForm(await sampleJpeg(), { takenAt: '2026-09-15T06:30:00+08:00' }),
      { 'idempotency-key': 'photo' },
    );
  expect((await upload()).status).toBe(201);
  expect((await upload()).body.code).toBe('idempotency_key_reused');
});

test('a refusal names the field that a program got wrong, and how', async () => {
  const [lot, jpeg] = [await addLot(grower), await sampleJpeg()];
  const packer = await server.as('packhouse_admin');
  const misnamed = new FormData();
  misnamed.set('file', new Blob([jpeg]), 'photo.jpg');
  const replies = await Promise.all([
    grower.post(`/lots/${lot.id}/photos`, misnamed),
    grower.post(`/lots/${lot.id}/photos`, photoForm(jpeg, { takenAt: '2026-09-15T06:30:00' })),
    grower.post('/lots', lotInput(lot.gaccRegNo)),
    packer.post('/shipments', shipmentInput(randomUUID(), [lot.id])),
  ]);
  expect(replies.map(({ body }) => body.fields)).toMatchObject([
    { photo: { code: 'required' } },
    { takenAt: { code: 'not_a_time' } },
    { orchardId: { code: 'not_an_id' } },
    { packingHouseId: { code: 'not_found' } },
  ]);
});

test('null leaves a field out of a create, and clears one in an edit', async () => {
  const lot = await addLot(grower, { id: null, notes: null });
  expect(lot.notes).toBe('');
  const orchard = await grower.must('PATCH', `/orchards/${lot.orchardId}`, { accuracyM: null });
  expect(orchard.accuracyM).toBeNull();
});
