import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';

export type Language = 'de' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { de: { translation: de }, en: { translation: en } },
  lng: 'de',
  fallbackLng: false,
  initAsync: false,
  // React renders text as text; generated documents escape their own values.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'de' ? 'de' : 'en';
}

export function applyLanguage(setting: Language | 'system', preferredLanguages: string[]): void {
  const systemLanguage = preferredLanguages.find(code => code === 'de' || code === 'en') ?? 'en';
  const language = setting === 'system' ? systemLanguage : setting;
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}
