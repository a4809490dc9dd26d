import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '../locales/formatter';

const formatters = { de: createFormatter('de'), en: createFormatter('en') };

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return i18n.language === 'de' ? formatters.de : formatters.en;
}
