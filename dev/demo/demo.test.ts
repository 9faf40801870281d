import { QC_STATUSES } from '@runut/domain/shipment/qc';
import { startTestServer } from '@runut/server/test/server';
import { expect, onTestFinished, test } from 'vitest';
import { addDemoData } from '.';
import { DEMO_LOGINS } from './logins';

test('the demo has every login and QC status, and one suspicious shipment awaiting QC', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await addDemoData(server.context, server.url);

  for (const { email, password, role } of DEMO_LOGINS) {
    const { user } = await server.stranger.must('POST', '/auth/login', { email, password });
    expect(user).toMatchObject({ role, mustChangePassword: false });
  }

  const officer = await server.as('officer');
  const { items } = await officer.must('GET', '/shipments');
  expect(new Set(items.map(({ qcStatus }) => qcStatus))).toEqual(new Set(QC_STATUSES));

  const raised = [];
  for (const { id, qcStatus } of items) {
    const findings = await officer.must('GET', `/shipments/${id}/findings`);
    const codes = findings.items.map(({ code }) => code).sort();
    if (codes.length > 0) raised.push([qcStatus, codes]);
  }
  expect(raised).toEqual([
    [
      'submitted',
      [
        'container_check_digit',
        'lot_overclaimed',
        'lot_without_photo',
        'orchard_placed_manually',
        'photo_far_from_orchard',
      ],
    ],
  ]);

  const passed = items.filter(({ qcStatus }) => qcStatus === 'passed');
  expect(passed.map(({ lots, labelRuns }) => [lots[0].orchardName, labelRuns.length])).toEqual([
    ['Kebun Lembah Hijau', 1],
    ['Kebun Lembah Hijau', 1],
  ]);
});
