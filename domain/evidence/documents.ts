const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const DOCUMENTS = {
  'packing-list': { mediaType: XLSX, extension: 'xlsx' },
  'recall-list': { mediaType: XLSX, extension: 'xlsx' },
  epcis: { mediaType: 'application/ld+json', extension: 'jsonld' },
} as const;

export type DocumentKind = keyof typeof DOCUMENTS;

/** Such as `recall-list-Kebun-Lembah-Hijau.xlsx`: safe in a header and on any file system. */
export const documentName = (kind: DocumentKind, subject: string): string =>
  `${[kind, ...(subject.match(/[A-Za-z0-9]+/g) ?? [])].join('-')}.${DOCUMENTS[kind].extension}`;
