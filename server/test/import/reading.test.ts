import { readSheet } from 'read-excel-file/node';
import { afterAll, expect, test } from 'vitest';
import { planImport } from '../../src/import/service';
import { templateWorkbook } from '../../src/import/spreadsheets';
import { addOrchard } from '../records';
import { startTestServer } from '../server';
import { accountsCsv, csvOf, ORCHARD_HEADINGS as HEADINGS, orchardRow, xlsxOf } from './files';

const server = await startTestServer();
afterAll(server.close);

const EMAIL = 'siti@example.org';
await server.as('operator', 'ST', { email: EMAIL });
await server.as('officer', 'ST', { email: 'officer@example.org' });
await addOrchard(await server.as('operator'), { gaccRegNo: 'ID-TAKEN' });

const row = (more = {}) => orchardRow('ID-ST-0001', EMAIL, more);
const read = async (file, kind = 'orchards') =>
  (await planImport(server.db, kind, Buffer.from(await file), 'en')).report;

const OFFICE = [
  'DAFTAR KEBUN, KOMODITAS DAN PEMILIK;;;',
  '',
  'No.;NAMA KEBUN;No. Registrasi GACC;Komoditi;Luas Lahan (Ha);Pemilik;NIK;Lintang;Bujur;E-mail;Ket.',
  '(1);(2);(3);(4);(5);(6);(7);(8);(9);(10);(11)',
  ';;;;',
  `1; Kebun  Lembah ;id–st–0001;MANGGIS;2,50 ha;Siti Rahmawati;'7208015507800001;0°48'45" LS;120,175;Siti@Example.org;baru`,
  '2;;;;;;;;;;',
  ';Jumlah;;;2,5;;;;;;',
].join('\r\n');

const utf16 = (separator) => Buffer.from(`\ufeff${csvOf([HEADINGS, row()], separator)}`, 'utf16le');

test.each([
  [
    'an ID number with a decimal point',
    csvOf([HEADINGS, row({ ownerIdNo: '7208015507800001.0' })]),
  ],
  ['an ID number in thousands', csvOf([HEADINGS, row({ ownerIdNo: '9.208.015.507.800.001' })])],
  ['a clean CSV', csvOf([HEADINGS, row()])],
  ['an office’s CSV', `\ufeff${OFFICE}`],
  ['Excel’s Unicode text', utf16('\t')],
  ['UTF-16 with a space after each separator', utf16('; ')],
  ['big-endian UTF-16', utf16('\t').swap16()],
  [
    'quoted cells in another order',
    csvOf(
      [HEADINGS, row({ areaHa: '2,5' })].map((cells) => cells.map((cell) => `"${cell}"`).reverse()),
    ),
  ],
  [
    'one column of coordinates',
    csvOf([HEADINGS.toSpliced(6, 2, 'Koordinat'), row().toSpliced(6, 2, '-0.8125, 120.175')], ';'),
  ],
  ...[(rows) => csvOf(rows, ';'), xlsxOf].map((save) => [
    'headings in two rows',
    save([
      HEADINGS.toSpliced(4, 4, 'Pemilik', null, 'Titik koordinat', null),
      [null, null, null, '(ha)', 'Nama', 'NIK', 'Lintang', 'Bujur'],
      row(),
    ]),
  ]),
  [
    'the API’s field names',
    csvOf([['name,gaccRegNo,commodity,areaHa,ownerName,ownerIdNo,lat,lng,operator_email'], row()]),
  ],
  [
    'a workbook with a cover sheet and a title',
    xlsxOf([['Sampul']], [['Daftar kebun'], [], [null, ...HEADINGS], [], [null, ...row()]]),
  ],
])('%s reads the same', async (_, file) => {
  expect(await read(file)).toMatchObject({
    rows: 1,
    problems: { listed: [] },
    sample: [
      {
        name: 'Kebun Lembah',
        gaccRegNo: 'ID-ST-0001',
        commodity: 'Mangosteen',
        areaHa: 2.5,
        ownerName: 'Siti Rahmawati',
        ownerIdNo: '…0001',
        lat: -0.8125,
        lng: 120.175,
        operatorEmail: EMAIL,
      },
    ],
  });
});

const asCsv = (rows) => csvOf(rows, ';');
const asLatin1 = (rows) => Buffer.from(asCsv(rows), 'latin1');

test.each([
  [{ ownerIdNo: '7,20802E+15' }, 'F', 'rounded_id', asCsv],
  [{ ownerIdNo: '7208015507800000' }, 'F', 'rounded_id', asCsv],
  [{ ownerIdNo: '7.208.015.507.800.000' }, 'F', 'rounded_id', asCsv],
  [{ ownerIdNo: 7208015507800010 }, 'F', 'rounded_id', xlsxOf],
  [{ ownerIdNo: 9208015507800002 }, 'F', 'rounded_id', xlsxOf],
  [{ areaHa: '1.250' }, 'D', 'ambiguous_number', asCsv],
  [{ areaHa: 1.255 }, 'D', 'too_many_decimals', xlsxOf],
  [{ areaHa: new Date('2026-05-02') }, 'D', 'became_a_date', xlsxOf],
  [{ ownerName: '#N/A' }, 'E', 'formula_error', asCsv],
  [{ ownerName: 'José' }, 'E', 'not_utf8', asLatin1],
  [{ ownerName: '' }, 'E', 'required', asCsv],
  [{ name: 'สวน' }, 'A', 'unprintable_character', asCsv],
  [{ commodity: 'durain' }, 'C', 'not_an_option', asCsv],
  [{ commodity: 'Lainnya' }, 'C', 'other_unnamed', asCsv],
  [{ lat: 120.175 }, 'G', 'too_big', asCsv],
  [{ gaccRegNo: 'id-first' }, 'B', 'repeated_row', asCsv],
  [{ gaccRegNo: 'ID-TAKEN' }, 'B', 'duplicate_gacc', asCsv],
  [{ email: 'nobody@example.org' }, 'I', 'unknown_operator', asCsv],
  [{ email: 'officer@example.org' }, 'I', 'not_an_operator', asCsv],
  [{ email: 'a\u0000@example.org' }, 'I', 'not_utf8', asCsv],
  [{ email: 'a\u0001@example.org' }, 'I', 'not_an_email', asCsv],
  [{ email: `${EMAIL};more` }, '', 'extra_cells', asCsv],
])('%o is refused in column %s as %s', async (change, letter, code, save) => {
  const { problems } = await read(
    save([['Judul'], HEADINGS, row({ gaccRegNo: 'ID-FIRST' }), [], row(change)]),
  );
  const found = problems.listed.map(({ row, column, cause }) => [
    row,
    column.slice(0, 1),
    cause.code,
  ]);
  expect(found).toEqual([[5, letter, code]]);
});

test('rows are numbered as the spreadsheet shows them, below a title of several lines', async () => {
  const title = [['"Daftar\r\nkebun\r\n2026"'], [], ['Parigi Moutong']];
  const { problems } = await read(csvOf([...title, HEADINGS, row({ name: '' })]));
  expect(problems.listed).toMatchObject([{ row: 5, column: 'A · Orchard name' }]);
});

test('a problem quotes only the end of an ID number', async () => {
  const { problems } = await read(csvOf([HEADINGS, row({ ownerIdNo: '7208015507800001?' })]));
  expect(problems.listed).toMatchObject([{ value: '…0001?' }]);
});

test('the preview points out an orchard outside Indonesia', async () => {
  const { notes } = await read(
    csvOf([HEADINGS, row(), row({ gaccRegNo: 'ID-FAR', lng: 12.0175 })]),
  );
  expect(notes.listed).toMatchObject([
    { row: 3, cause: { code: 'outside_indonesia', params: { point: '-0.812500, 12.017500' } } },
  ]);
});

test('a note under the table is one problem, not one for each column', async () => {
  const { problems } = await read(csvOf([HEADINGS, row(), [], ['Sumber: Dinas Pertanian']]));
  expect(problems.listed).toEqual([
    { row: 4, column: '', value: 'Sumber: Dinas Pertanian', cause: { code: 'mostly_empty' } },
  ]);
});

/** A workbook whose parts all claim to unpack to a few bytes. */
async function understated(workbook) {
  const bytes = await workbook;
  for (let at = 0; at >= 0; at = bytes.indexOf('PK\u0003\u0004', at + 1))
    bytes.writeUInt32LE(9, at + 22);
  return bytes;
}
const bomb = () => xlsxOf(Array.from({ length: 1100 }, (_, n) => [`${n}`.padEnd(30_000, 'x')]));
const strayCell = () =>
  xlsxOf([HEADINGS, ...Array(3000).fill([]), [...Array(700).fill(null), 'x']]);

test.each([
  ['an empty file', () => '', /No row of column headings/],
  ['headings alone', () => csvOf([HEADINGS]), /no rows below/],
  [
    'a missing column',
    () => csvOf([HEADINGS.with(3, 'Luas (m2)'), row()]),
    /row 1 lack: Area \(ha\)\./,
  ],
  [
    'two columns for one field',
    () => csvOf([[...HEADINGS, 'NIK'], row()]),
    /“Owner ID number” and “NIK”/,
  ],
  ['an unclosed quote', () => csvOf([HEADINGS, row(), row({ name: '"Kebun' })]), /from row 3 on/],
  [
    'two sheets of orchards',
    () => xlsxOf([HEADINGS, row()], [HEADINGS, row()]),
    /“Lembar1” and “Lembar2”/,
  ],
  [
    'half a workbook',
    async () => (await xlsxOf([HEADINGS, row()])).subarray(0, 1500),
    /cannot be read/,
  ],
  [
    'an old XLS',
    () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
    /Save it again as XLSX/,
  ],
  ['20,001 rows', () => csvOf([HEADINGS, ...Array(20_001).fill(row())]), /more than 20,000 rows/],
  ['more than 10 MB', () => Buffer.alloc(10_000_001), /larger than 10 MB/],
  ['a zip bomb', () => understated(bomb()), /far more than an import can/],
  ['a stray cell far away', strayCell, /far more than an import can/],
])('%s is refused with its cause', async (_, file, message) => {
  await expect(read(file())).rejects.toThrow(message);
});

test('roles and provinces are read by their everyday names', async () => {
  expect((await read(accountsCsv(['a@example.org']), 'users')).sample).toEqual([
    {
      fullName: 'Ni Luh Sari',
      email: 'a@example.org',
      role: 'Orchard operator',
      regionCode: 'Sulawesi Tengah',
    },
  ]);
});

test.each(['id', 'en'])(
  'the templates in %s read back once they are filled in',
  async (language) => {
    const rows = {
      users: ['Ayu', 'ayu@example.org', 'petugas karantina', 'Sumatra Utara'],
      orchards: row({ commodity: 'lainnya' }).toSpliced(3, 0, 'Mangga'),
    };
    for (const [kind, filled] of Object.entries(rows)) {
      const template = await templateWorkbook(kind, language);
      await expect(read(template, kind)).rejects.toThrow(/no rows below/);
      const report = await read(xlsxOf([...(await readSheet(template)), filled]), kind);
      expect(report).toMatchObject({ added: 1, ignoredColumns: [], problems: { listed: [] } });
    }
  },
);
