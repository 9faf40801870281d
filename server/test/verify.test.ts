import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { afterAll, expect, test, vi } from 'vitest';
import { addLot, addOrchard, addShipment, pullAll } from './records';
import { startTestServer } from './server';

const server = await startTestServer({ environment: { AGENCY_NAME: 'Karantina <Uji>' } });
afterAll(server.close);
const team = await server.team();
const { grower, packer, officer } = team;

async function open(query, from = '192.0.2.1') {
  const reply = await server.stranger.send('GET', `/verify${query}`, undefined, {
    'x-forwarded-for': from,
  });
  const html = reply.body.toString();
  const verdict = /<h1>(.*?)<\/h1>/.exec(html)?.[1].replace(/<.*?>/g, '');
  return { ...reply, html, verdict };
}

const check = (serial, from = undefined) => open(`?s=${encodeURIComponent(serial)}`, from);

async function labelled(more = {}) {
  const shipment = await addShipment(team, 'passed', more);
  const request = { shipmentId: shipment.id, boxesPerLabel: 15 };
  const { items } = await packer.must('POST', '/labels', request);
  return { ...shipment, serial: items[1].serial };
}

const PASSED = '已通过检疫质检 Passed quarantine QC Lulus QC karantina';
const HELD = '已暂停放行 On hold Sedang ditahan';
const UNKNOWN = '未查到该标签 Label not found Label tidak ditemukan';

test('a real serial shows its verdict and facts, and nothing private', async () => {
  const { serial, lots, sealNo } = await labelled();
  const { status, verdict, html } = await check(serial);
  expect([status, verdict]).toEqual([200, PASSED]);
  const facts = [lots[0].lotCode, lots[0].gaccRegNo, '16–30 / 40', '120 kg', 'CSQU 305438 3'];
  for (const fact of [...facts, sealNo, 'UTC+8', 'Karantina &lt;Uji&gt;']) {
    expect(html).toContain(fact);
  }
  const people = [grower, packer, officer].map(({ user }) => user.fullName);
  for (const secret of ['Siti', '72080155', 'Guangxi', '120.17', 'Budi', ...people]) {
    expect(html).not.toContain(secret);
  }
});

test('the longest page is small, self-contained, and keeps typed text as text', async () => {
  const name = `<script>"'&${'龘'.repeat(49)}`;
  const lot = await addLot(grower, { orchardId: (await addOrchard(grower, { name })).id });
  const { serial } = await labelled({ lotIds: [lot.id], destPort: '港'.repeat(30) });
  const { html, body } = await check(serial);
  expect(body.length).toBeLessThan(15_000);
  expect(html).toContain('&lt;script&gt;&quot;&#39;&amp;龘');
  expect(html).not.toMatch(/<script|<img|https?:/);
  expect((await check('"><script>')).html).toContain('value="&quot;&gt;&lt;script&gt;"');
});

test('later edits change no page', async () => {
  const { serial, lots, packingHouseId } = await labelled();
  const before = await check(serial);
  await grower.must('PATCH', `/orchards/${lots[0].orchardId}`, { name: 'Kebun Lain' });
  await packer.must('PATCH', `/packing-houses/${packingHouseId}`, { name: 'PT Lain' });
  expect((await check(` ${serial.toLowerCase()} `)).html).toBe(before.html);
});

test('anything else gets a page too', async () => {
  const { serial } = await labelled();
  const queries = [`?s=${serial.slice(0, -1)}9`, '?s=%00', '?s=a&s=b', `?s=${'9'.repeat(5000)}`];
  for (const query of queries) {
    expect(await open(query)).toMatchObject({ status: 404, verdict: UNKNOWN });
  }
  expect(await open('')).toMatchObject({ status: 200, html: expect.stringContaining('<form>') });
});

test('a hold on anything in the shipment shows until it is lifted, without its reason', async () => {
  const lotIds = [(await addLot(grower)).id, (await addLot(grower)).id];
  const { id, serial, packingHouseId, lots } = await labelled({ lotIds });
  const bystander = await labelled();
  // The label is of the first lot.
  const { lotId, orchardId } = lots[1];
  const targets = { shipment: id, packing_house: packingHouseId, lot: lotId, orchard: orchardId };
  for (const [kind, targetId] of Object.entries(targets)) {
    await server.db.run(sql`
      INSERT INTO holds (id, target_kind, target_id, target_name, target_owner_id, region_code,
                         reason, placed_by)
      VALUES (${randomUUID()}, ${kind}, ${targetId}, '', ${packer.user.id}, 'ST', 'Cadmium',
              ${officer.user.id})`);
    const held = await check(serial);
    expect(held.verdict).toBe(HELD);
    expect(held.html).not.toContain('Cadmium');
    expect((await check(bystander.serial)).verdict).toBe(PASSED);
    expect((await packer.post('/labels', { shipmentId: id })).body.code).toBe('on_hold');
    await server.db.run(sql`UPDATE holds SET lifted_at = now(), lifted_by = placed_by`);
    expect((await check(serial)).verdict).toBe(PASSED);
  }
});

test('a thousand real boxes from one address pass, and guessing does not', async () => {
  const { serial } = await labelled();
  const statuses = async (text, count, from) =>
    (await Promise.all(Array.from({ length: count }, () => check(text, from)))).map(
      ({ status }) => status,
    );
  for (let round = 0; round < 20; round += 1) {
    expect(new Set(await statuses(serial, 50, '192.0.2.2'))).toEqual(new Set([200]));
  }

  const guess = `${serial.slice(0, -4)}9999`;
  expect(new Set(await statuses(guess, 60, '192.0.2.2'))).toEqual(new Set([404]));
  const refused = await check(guess, '192.0.2.2');
  expect(refused).toMatchObject({ status: 429, verdict: expect.stringContaining('Too many') });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await check(guess, '192.0.2.3')).status).toBe(404);

  // An inspector who shares that address is still served, until the guessing gets out of hand.
  expect((await check(serial, '192.0.2.2')).status).toBe(200);
  await server.db.run(sql`UPDATE rate_limits SET points = 1001 WHERE points > 60`);
  expect((await check(serial, '192.0.2.2')).status).toBe(429);
  expect((await check(serial, '192.0.2.3')).status).toBe(200);
});

test('a database fault never reads as a false label', async () => {
  const { serial } = await labelled();
  vi.spyOn(server.context.log, 'error').mockImplementationOnce(() => undefined);
  vi.spyOn(server.db, 'first').mockRejectedValueOnce(new Error('connection lost'));
  expect(await check(serial)).toMatchObject({
    status: 503,
    verdict: expect.stringContaining('Cannot check right now'),
  });
});

test('a new run reaches the phones', async () => {
  const { id: shipmentId } = await addShipment(team, 'passed');
  const { cursor } = await pullAll(packer);
  const { run } = await packer.must('POST', '/labels', { shipmentId });
  const { changed } = await pullAll(packer, cursor);
  expect(changed.shipments.find(({ id }) => id === shipmentId).labelRuns).toMatchObject([
    { id: run.id },
  ]);
});
