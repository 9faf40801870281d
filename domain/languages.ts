export const LANGUAGES = ['en', 'id', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in English, Indonesian and Simplified Chinese. */
export type Trilingual = Record<Language, string>;
