import { ROLE_NAMES } from '@runut/domain/account/role-names';
import { REGIONS } from '@runut/domain/place/regions';
import writeXlsxFile, { type CellObject } from 'write-excel-file/node';
import type { ConsoleLanguage } from '../console/language';
import type { PasswordSlip } from '../users/administration';
import type { KindName } from './kind';
import { KINDS } from './service';

const WORDS = {
  users: { en: 'Accounts', id: 'Akun' },
  orchards: { en: 'Orchards', id: 'Kebun' },
  guide: { en: 'Guide', id: 'Petunjuk' },
  password: { en: 'Temporary password', id: 'Kata sandi sementara' },
};

const PREFORMATTED_ROWS = 2000;

/** Formatted as Text, so that digits are not rounded and nothing is taken for a formula. */
const text = (value?: string): CellObject => ({ value, type: String, format: '@' });

const sheetOf = (name: string, headings: string[], rows: (CellObject | null)[][]) => ({
  sheet: name,
  data: [
    headings.map((heading): CellObject => ({
      ...text(heading),
      fontWeight: 'bold',
      backgroundColor: '#F5D327',
    })),
    ...rows,
  ],
  columns: headings.map(() => ({ width: 26 })),
  stickyRowsCount: 1,
});

/** The columns that the template offers, with what goes in each. */
export const columnGuide = (kind: KindName, language: ConsoleLanguage) =>
  Object.entries(KINDS[kind].columns).flatMap(([field, { heading, hint }]) =>
    hint ? { field, heading: heading[language], hint: hint[language] } : [],
  );

export function templateWorkbook(kind: KindName, language: ConsoleLanguage): Promise<Buffer> {
  const guide = columnGuide(kind, language);
  const blankRow = guide.map(({ field }) => (field === 'ownerIdNo' ? text() : null));
  return writeXlsxFile([
    sheetOf(
      WORDS[kind][language],
      guide.map(({ heading }) => heading),
      Array.from({ length: PREFORMATTED_ROWS }, () => blankRow),
    ),
    {
      sheet: WORDS.guide[language],
      data: guide.map(({ heading, hint }) => [text(heading), text(hint)]),
      columns: [{ width: 22 }, { width: 90 }],
    },
  ]).toBuffer();
}

export function passwordWorkbook(slips: PasswordSlip[], language: ConsoleLanguage) {
  const headings = columnGuide('users', language).map(({ heading }) => heading);
  const rows = slips.map(({ fullName, email, role, regionCode, password }) =>
    [fullName, email, ROLE_NAMES[role][language], REGIONS[regionCode].name, password].map(text),
  );
  const sheet = sheetOf(WORDS.users[language], [...headings, WORDS.password[language]], rows);
  return writeXlsxFile([sheet]).toBuffer();
}
