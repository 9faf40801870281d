import writeXlsxFile from 'write-excel-file/node';

export const ORCHARD_HEADINGS = [
  'Orchard name',
  'GACC number',
  'Commodity',
  'Area (ha)',
  'Owner name',
  'Owner ID number',
  'Latitude',
  'Longitude',
  'Operator email',
];

export const orchardRow = (gaccRegNo, email, more = {}) =>
  Object.values({
    name: 'Kebun Lembah',
    gaccRegNo,
    commodity: 'mangosteen',
    areaHa: 2.5,
    ownerName: 'Siti Rahmawati',
    ownerIdNo: '7208015507800001',
    lat: -0.8125,
    lng: 120.175,
    email,
    ...more,
  });

export const csvOf = (rows, separator = ',') => rows.map((row) => row.join(separator)).join('\n');

export const accountsCsv = (emails) =>
  csvOf(
    [
      ['Nama', 'Email', 'Peran', 'Provinsi'],
      ...emails.map((email) => ['Ni Luh Sari', email, 'Petani', 'Sulteng']),
    ],
    ';',
  );

export const xlsxOf = (...sheets) =>
  writeXlsxFile(
    sheets.map((data, index) => ({ data, sheet: `Lembar${index + 1}`, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
