import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { isDeviceOnBerlinTime } from '../../shared/domain/berlinTime';
import { Footnote } from '../common/Footnote';

/** Marks a screen's times as German time if the device is in another time zone. */
export function GermanTimeFootnote(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  return isDeviceOnBerlinTime(now) ? null : <Footnote text={t('providers.hours.germanTime')} />;
}
