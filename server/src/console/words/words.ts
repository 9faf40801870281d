import type { Params } from '@runut/domain/problem/problem';
import { phrase, type ConsoleLanguage } from '../language';
import { ACCOUNT_WORDS } from './accounts';
import { AUDIT_WORDS } from './audit';
import { COMMON_WORDS } from './common';
import { DELETION_WORDS } from './deletion';
import { IMPORT_WORDS } from './imports';

// The Indonesian in this folder is model-written.
const WORDS = {
  ...COMMON_WORDS,
  ...ACCOUNT_WORDS,
  ...IMPORT_WORDS,
  ...DELETION_WORDS,
  ...AUDIT_WORDS,
};

export const translator =
  (language: ConsoleLanguage) => (key: keyof typeof WORDS, params?: Params) =>
    phrase(WORDS[key], language, params);

/** What a page says when it is reached with `?done=`. */
const NOTICES = {
  saved: { en: 'The changes are saved.', id: 'Perubahan telah disimpan.' },
  deactivated: { en: 'The account is deactivated.', id: 'Akun telah dinonaktifkan.' },
  activated: { en: 'The account is active again.', id: 'Akun telah aktif kembali.' },
  signedOut: {
    en: 'The account is signed out everywhere.',
    id: 'Akun telah dikeluarkan dari semua perangkat.',
  },
  passwordChanged: { en: 'Your password is changed.', id: 'Kata sandi Anda telah diubah.' },
  importCancelled: {
    en: 'The import is cancelled. Nothing was written.',
    id: 'Impor dibatalkan. Tidak ada yang disimpan.',
  },
};

export type Notice = keyof typeof NOTICES;

export const noticeFor = (key: string | undefined, language: ConsoleLanguage) =>
  Object.entries(NOTICES).find(([notice]) => notice === key)?.[1][language];
