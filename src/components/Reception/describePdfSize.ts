import type { Formatter } from '../../locales/formatter';
import { i18n } from '../../locales/i18n';

/** "PDF · 240 kB" */
export function describePdfSize(sizeBytes: number, { formatNumber }: Formatter): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000
    ? i18n.t('reception.forms.kilobytes', { size: kilobytes })
    : i18n.t('reception.forms.megabytes', { size: formatNumber(kilobytes / 1000, 1) });
}
