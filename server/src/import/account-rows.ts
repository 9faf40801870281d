import { accountFields, ROLES, type Role } from '@runut/domain/account/account';
import { ROLE_NAMES } from '@runut/domain/account/role-names';
import { REGION_CODES, REGIONS, type RegionCode } from '@runut/domain/place/regions';
import type { ConsoleLanguage } from '../console/language';
import { lookUp, type Columns } from './columns';
import type { RowReader } from './row-reader';

const roleList = (language: ConsoleLanguage) =>
  ROLES.map((role) => ROLE_NAMES[role][language]).join(', ');

export const ACCOUNT_COLUMNS: Columns = {
  fullName: {
    heading: { en: 'Full name', id: 'Nama lengkap' },
    aliases: ['name', 'nama', 'nama petani'],
    hint: { en: 'Up to 100 characters.', id: 'Paling banyak 100 karakter.' },
  },
  email: {
    heading: { en: 'Email', id: 'Email' },
    aliases: ['email address', 'alamat email', 'surel', 'pos-el'],
    hint: {
      en: 'What the person signs in with. No mail is sent to it.',
      id: 'Dipakai untuk masuk. Tidak ada surat yang dikirim ke alamat ini.',
    },
  },
  role: {
    heading: { en: 'Role', id: 'Peran' },
    aliases: ['peranan', 'hak akses', 'jenis akun'],
    hint: { en: roleList('en'), id: roleList('id') },
  },
  regionCode: {
    heading: { en: 'Province', id: 'Provinsi' },
    aliases: ['region', 'province code', 'wilayah', 'kode wilayah', 'propinsi', 'kode provinsi'],
    hint: {
      en: 'Its name or code, such as Sulawesi Tengah, Sulteng or ST.',
      id: 'Nama atau kodenya, misalnya Sulawesi Tengah, Sulteng, atau ST.',
    },
  },
};

const ROLE_ALIASES: Record<Role, string[]> = {
  operator: ['grower', 'petani', 'pekebun', 'pengelola kebun'],
  packhouse_admin: ['packing house administrator', 'administrator rumah kemas', 'rumah kemas'],
  officer: ['petugas', 'pejabat karantina'],
  sysadmin: ['admin sistem'],
};

// prettier-ignore
const SHORT_NAMES: Partial<Record<RegionCode, string[]>> = {
  SU: ['Sumut'], SB: ['Sumbar'], SS: ['Sumsel'], BB: ['Babel', 'Bangka Belitung'], KR: ['Kepri'],
  JK: ['DKI', 'DKI Jakarta', 'Jakarta'], JB: ['Jabar'], JT: ['Jateng'], JI: ['Jatim'],
  YO: ['DIY', 'DI Yogyakarta', 'Yogyakarta'], NB: ['NTB'], NT: ['NTT'],
  KB: ['Kalbar'], KT: ['Kalteng'], KS: ['Kalsel'], KI: ['Kaltim'], KU: ['Kaltara'],
  SA: ['Sulut'], ST: ['Sulteng'], SN: ['Sulsel'], SG: ['Sultra'], SR: ['Sulbar'], MU: ['Malut'],
};

const roleNamed = lookUp(ROLES, (role) => [
  ...Object.values(ROLE_NAMES[role]),
  ...ROLE_ALIASES[role],
]);

const regionNamed = lookUp(REGION_CODES, (code) => {
  const { name } = REGIONS[code];
  const spellings = [name, name.replace('Sumatera', 'Sumatra').replace('Kepulauan', 'Kep')];
  return [...spellings, `Provinsi ${name}`, `ID-${code}`, ...(SHORT_NAMES[code] ?? [])];
});

export function readAccount(row: RowReader, language: ConsoleLanguage) {
  const role = roleNamed(row.text('role'));
  const regionCode = regionNamed(row.text('regionCode'));
  if (!role) row.refuse('role', { code: 'not_an_option', params: { options: roleList(language) } });
  if (!regionCode) row.refuse('regionCode', { code: 'not_a_province' });
  return row.parse(accountFields, {
    fullName: row.text('fullName'),
    email: row.text('email'),
    role,
    regionCode,
  });
}
