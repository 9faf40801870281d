import { COMMODITIES, COMMODITY_NAMES } from '@runut/domain/orchard/commodity';
import type { ConsoleLanguage } from '../console/language';
import type { Columns } from './columns';

export const commodityList = (language: ConsoleLanguage) =>
  COMMODITIES.map((commodity) => COMMODITY_NAMES[commodity][language]).join(', ');

/** Each way to put one word of the first list before one of the second. */
const pairs = (firsts: string[], seconds: string[]) =>
  firsts.flatMap((first) => seconds.map((second) => `${first} ${second}`));

export const ORCHARD_COLUMNS: Columns = {
  name: {
    heading: { en: 'Orchard name', id: 'Nama kebun' },
    aliases: ['orchard', 'kebun', 'nama'],
    hint: {
      en: 'Up to 60 characters. It is printed on labels.',
      id: 'Paling banyak 60 karakter. Dicetak pada label.',
    },
  },
  gaccRegNo: {
    heading: { en: 'GACC number', id: 'Nomor GACC' },
    aliases: [
      ...pairs(['gacc', 'gacc reg', 'gacc registration'], ['', 'no', 'number']),
      ...pairs(['', 'no', 'nomor', 'kode'], ['gacc', 'reg gacc', 'registrasi gacc']),
    ],
    hint: {
      en: '6 to 30 letters, digits and hyphens.',
      id: '6 sampai 30 huruf, angka, dan tanda hubung.',
    },
  },
  commodity: {
    heading: { en: 'Commodity', id: 'Komoditas' },
    aliases: ['fruit', ...pairs(['', 'jenis'], ['komoditas', 'komoditi', 'buah'])],
    hint: { en: commodityList('en'), id: commodityList('id') },
  },
  commodityOther: {
    heading: { en: 'Other commodity', id: 'Komoditas lain' },
    aliases: ['komoditas lainnya', 'komoditi lain'],
    hint: {
      en: 'The fruit’s name, when the commodity is Other.',
      id: 'Nama buahnya, jika komoditas diisi Lainnya.',
    },
    optional: true,
  },
  areaHa: {
    heading: { en: 'Area (ha)', id: 'Luas (ha)' },
    aliases: [
      ...pairs(['area'], ['', 'hectares', 'in hectares']),
      ...pairs(['luas', 'luas lahan', 'luas kebun', 'luas area'], ['', 'ha', 'hektar', 'hektare']),
    ],
    hint: { en: 'In hectares, such as 2.5 or 2,5.', id: 'Dalam hektare, misalnya 2,5.' },
  },
  ownerName: {
    heading: { en: 'Owner name', id: 'Nama pemilik' },
    aliases: ['owner', 'owner’s name', 'pemilik', 'nama pemilik kebun', 'nama petani'],
    hint: { en: 'Up to 100 characters.', id: 'Paling banyak 100 karakter.' },
  },
  ownerIdNo: {
    heading: { en: 'Owner ID number', id: 'NIK pemilik' },
    aliases: [
      ...pairs(['id', 'owner id'], ['no', 'number']),
      ...pairs(pairs(['', 'no', 'nomor'], ['nik', 'ktp', 'identitas']), ['', 'pemilik']),
      'owner id',
      'owner nik',
    ],
    hint: {
      en: 'Keep this column formatted as Text, or the spreadsheet rounds the 16 digits.',
      id: 'Pastikan format kolom ini Teks, agar 16 digitnya tidak dibulatkan.',
    },
  },
  lat: {
    heading: { en: 'Latitude', id: 'Lintang' },
    aliases: ['garis lintang'],
    hint: { en: 'Such as -0.8123 or 0°48\'44" S.', id: 'Misalnya -0,8123 atau 0°48\'44" LS.' },
    or: 'coordinates',
  },
  lng: {
    heading: { en: 'Longitude', id: 'Bujur' },
    aliases: ['lon', 'long', 'garis bujur'],
    hint: {
      en: 'Such as 120.1765 or 120°10\'35" E.',
      id: 'Misalnya 120,1765 atau 120°10\'35" BT.',
    },
    or: 'coordinates',
  },
  coordinates: {
    heading: { en: 'Coordinates', id: 'Koordinat' },
    aliases: ['titik koordinat', 'koordinat gps', 'gps'],
    optional: true,
  },
  operatorEmail: {
    heading: { en: 'Operator email', id: 'Email operator' },
    aliases: [
      'operator’s email',
      'email',
      'email petani',
      'email pengelola',
      'surel',
      'surel operator',
    ],
    hint: {
      en: 'The account that will keep this orchard. The orchard takes its province.',
      id: 'Akun yang akan mengelola kebun ini. Provinsi kebun mengikuti akun tersebut.',
    },
  },
};
