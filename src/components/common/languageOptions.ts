import type { Language } from '../../locales/i18n';
import type { Option } from './option';

/** Each language has its own name, whatever the language of the app. */
export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
];
