export const AUDIT_WORDS = {
  auditLead: {
    en: 'Who changed what, from what, and when. Times are in {{zone}}.',
    id: 'Siapa mengubah apa, dari apa, dan kapan. Waktu dalam {{zone}}.',
  },
  byUser: { en: 'Changed by', id: 'Diubah oleh' },
  record: { en: 'Record', id: 'Data' },
  recordHint: {
    en: 'Lot code, GACC or container no., email',
    id: 'Kode lot, no. GACC/kontainer, email',
  },
  fromDay: { en: 'From', id: 'Dari' },
  toDay: { en: 'Until', id: 'Sampai' },
  terminal: { en: 'Server terminal', id: 'Terminal server' },
  field: { en: 'Field', id: 'Isian' },
  value: { en: 'Value', id: 'Nilai' },
  before: { en: 'Before', id: 'Sebelum' },
  after: { en: 'After', id: 'Sesudah' },
  empty: { en: 'empty', id: 'kosong' },
  erasedRecord: { en: '(erased)', id: '(dihapus)' },
  values: { en: '1 value|{{count}} values', id: '{{count}} isian' },
  whichPerson: { en: 'Who do you mean?', id: 'Siapa yang Anda maksud?' },
  whichPersonHelp: {
    en: 'Choose one, or type more of the name or email.',
    id: 'Pilih salah satu, atau ketik nama atau email lebih lengkap.',
  },
  noSuchPerson: {
    en: 'No account has that name or email',
    id: 'Tidak ada akun dengan nama atau email itu',
  },
  noSuchPersonHelp: {
    en: 'Try part of the name. An erased account has no name to be found by.',
    id: 'Coba sebagian namanya. Akun yang sudah dihapus tidak dapat dicari dengan nama.',
  },
  noSuchRecord: { en: 'No record goes by that', id: 'Data itu tidak ditemukan' },
  noSuchRecordHelp: {
    en: 'Type a whole lot code, GACC number, container number, packing house number, label serial, email or id.',
    id: 'Ketik lengkap kode lot, nomor GACC, nomor kontainer, nomor rumah kemas, nomor seri label, email, atau ID.',
  },
  noEntries: { en: 'No changes found', id: 'Tidak ada perubahan' },
  noEntriesHelp: {
    en: 'Widen the dates, or leave a field empty.',
    id: 'Perlebar rentang tanggal, atau kosongkan salah satu isian.',
  },
};
