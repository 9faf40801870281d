import { LANGUAGES, type Language } from '@runut/domain/languages';
import { createInstance, type i18n } from 'i18next';
import en from './en.json';
import id from './id.json';
import zh from './zh.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// A key that is missing from a language, or used and not defined, fails the type check.
const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  id: { translation: id },
  zh: { translation: zh },
};

/** The first of these that the app speaks. Android before version 15 calls Indonesian `in`. */
export const chooseLanguage = (preferred: readonly (string | null)[]): Language =>
  preferred.flatMap((code) =>
    LANGUAGES.filter((ours) => ours === (code === 'in' ? 'id' : code)),
  )[0] ?? 'id';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
