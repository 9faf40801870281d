import readExcelFile from 'read-excel-file/node';
import { afterAll, describe, expect, test } from 'vitest';
import { addLot, addOrchard, addShipment } from '../records';
import { orchardInput } from '../samples';
import { startTestServer } from '../server';
import { addSeason } from './season';
import { placeHold } from './steps';

const server = await startTestServer();
afterAll(server.close);
const season = await addSeason(server);
const { grower, packer, rival, officer, orchard, shared, other, first, second, label } = season;

/** Each sheet's rows, without their empty cells. */
const sheetsOf = async (who, path) =>
  (await readExcelFile(await who.must('GET', path))).map(({ data }) =>
    data.map((row) => row.filter((cell) => cell !== null)),
  );

const TOTAL = 'Total / Jumlah / 合计';

describe('a packing list', () => {
  test('gives each lot its boxes, with real numbers and dates', async () => {
    const [rows] = await sheetsOf(packer, `/shipments/${first.id}/packing-list`);
    expect(rows).toContainEqual(['Container / Kontainer / 集装箱号', 'CSQU3054383']);
    expect(rows).toContainEqual([
      ...[shared.lotCode, 'Durian / 榴莲', orchard.name, orchard.gaccRegNo],
      ...[new Date(shared.harvestDate), 31, 40, 10, 80.5],
    ]);
    expect(rows.at(-1)).toEqual([TOTAL, 40, 320.5]);
  });

  test('keeps what users typed as text, and says when the shipment is on hold', async () => {
    const typed = { buyerName: '=HYPERLINK("x")&<b>', destPort: '+62 钦州', sealNo: '001234' };
    const { id: orchardId } = await addOrchard(grower, { name: '@SUM(A1)', gaccRegNo: '1234E56' });
    const lotIds = [(await addLot(grower, { orchardId })).id];
    const { id } = await addShipment(season, 'passed', { ...typed, lotIds });
    await placeHold(officer, 'orchard', orchardId);
    for (const path of [`/shipments/${id}/packing-list`, `/recall-list?kind=shipment&id=${id}`]) {
      expect((await sheetsOf(packer, path)).flat(2)).toEqual(
        expect.arrayContaining([
          ...Object.values(typed),
          '@SUM(A1)',
          '1234E56',
          expect.stringMatching(/^On hold/),
        ]),
      );
    }
  });
});

describe('a recall list', () => {
  test('has every box of an orchard as labelled, and its unshipped lots', async () => {
    await grower.must('PATCH', `/orchards/${orchard.id}`, { name: '果园 "Baru"' });
    const path = `/recall-list?kind=orchard&id=${orchard.id}`;
    const [boxes, lots] = await sheetsOf(officer, path);
    expect(boxes).toContainEqual([
      ...[first.containerNo, first.sealNo, 'Passed / Lulus / 合格', first.buyerName],
      ...['China / Tiongkok / 中国', 'Qinzhou', new Date(first.plannedShipDate), 31, 40, 10, 80.5],
      ...[shared.lotCode, 'Durian / 榴莲', orchard.name, orchard.gaccRegNo],
      ...[new Date(shared.harvestDate), first.packingHouseName, label.serial.slice(0, -5)],
    ]);
    expect(boxes.at(-1)).toEqual([TOTAL, 40, 320.5]);
    expect(lots.find(([code]) => code === season.unshipped.lotCode).slice(-3)).toEqual([
      500, 0, 500,
    ]);
    expect((await officer.get(path)).headers.get('content-disposition')).toBe(
      'attachment; filename="recall-list-Baru.xlsx"',
    );
  });

  test('shows a packer only their own shipments', async () => {
    const path = `/recall-list?kind=shipment&id=${first.id}`;
    expect((await sheetsOf(officer, path)).flat(2)).toContain(second.buyerName);
    const cells = (await sheetsOf(packer, path)).flat(2);
    expect(cells).toContain(first.sealNo);
    expect(cells).not.toContain(second.buyerName);
    expect(cells).not.toContain(second.containerNo);
  });
});

describe('an EPCIS document', () => {
  const eventsOf = async ({ id }) =>
    (await packer.must('GET', `/shipments/${id}/epcis`)).epcisBody.eventList;
  const kgOf = ({ lotCode }, quantity) => ({
    epcClass: `${server.url}/id/class/${lotCode}`,
    quantity,
    uom: 'KGM',
  });

  test('tells of harvest, packing and inspection under our own address', async () => {
    const container = `${server.url}/id/obj/${first.id}`;
    const place = `${server.url}/id/loc/${orchard.id}`;
    const { epcisHeader, epcisBody } = await officer.must('GET', `/shipments/${first.id}/epcis`);
    expect(epcisBody.eventList).toMatchObject([
      { bizStep: 'commissioning', quantityList: [kgOf(other, 500)] },
      {
        ...{ type: 'ObjectEvent', action: 'ADD', bizLocation: { id: place } },
        ...{ eventTime: `${shared.harvestDate}T00:00:00.000+08:00`, eventTimeZoneOffset: '+08:00' },
        ilmd: { 'cbvmda:lotNumber': shared.lotCode },
      },
      {
        ...{ type: 'AggregationEvent', bizStep: 'packing', eventTime: first.history[0].at },
        ...{ parentID: container, childQuantityList: [kgOf(other, 240), kgOf(shared, 80.5)] },
      },
      {
        bizStep: 'inspecting',
        disposition: 'conformant',
        eventTime: first.qcAt,
        epcList: [container],
      },
    ]);
    const places = epcisHeader.epcisMasterData.vocabularyList[1].vocabularyElementList;
    expect(places.find(({ id }) => id === place).attributes).toContainEqual({
      id: 'runut:gaccRegNo',
      attribute: orchard.gaccRegNo,
    });
    expect(new Set(epcisBody.eventList.map(({ eventID }) => eventID)).size).toBe(4);
    expect(await eventsOf(first)).toEqual(epcisBody.eventList);
  });

  test('never ends on "conformant" for a draft, a failed or a held shipment', async () => {
    const held = await addShipment(season, 'passed');
    const { reason } = await placeHold(officer, 'shipment', held.id);
    const lastOf = async (shipment) => (await eventsOf(shipment)).at(-1).disposition;
    expect(await lastOf(await addShipment(season, 'draft'))).toBe('in_progress');
    expect(await lastOf(await addShipment(season, 'failed'))).toBe('non_conformant');
    expect(await lastOf(held)).toBe('non_sellable_other');
    expect(JSON.stringify(await eventsOf(held))).not.toContain(reason);
  });
});

test.each([
  `/shipments/${first.id}/packing-list`,
  `/shipments/${first.id}/epcis`,
  `/recall-list?kind=shipment&id=${first.id}`,
  `/recall-list?kind=label&id=${label.id}`,
])('export %# names no person, and opens only for those who see the shipment', async (path) => {
  const content = await (path.endsWith('epcis')
    ? officer.must('GET', path)
    : sheetsOf(officer, path));
  const { ownerName, ownerIdNo, lng } = orchardInput();
  expect(JSON.stringify(content)).toContain(shared.lotCode);
  for (const secret of [ownerName, ownerIdNo, String(lng), officer.user.fullName]) {
    expect(JSON.stringify(content)).not.toContain(secret);
  }
  const outsiders = [rival, await server.as('officer', 'BA'), grower, server.stranger];
  const replies = await Promise.all(outsiders.map((who) => who.get(path)));
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 403, 401]);
});
