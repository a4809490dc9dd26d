import { useTranslation } from 'react-i18next';
import { markGermanTime } from '../../../components/Providers/describeProvider';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { capitalize } from '../../../locales/formatter';
import { joinDetails } from '../../../locales/joinDetails';

interface DescribedSlot {
  start: string;
  minutes?: number | null;
  label?: string;
}

/** Returns a function that writes "Thu 14 Jan, 09:30 · 15 min · Dr. Brandt", in German time. */
export function useDescribeSlot(): (slot: DescribedSlot) => string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  return ({ start, minutes, label }) =>
    joinDetails(
      markGermanTime(capitalize(formatDateTime(start, now, 'berlin')), now),
      !!minutes && t('reception.booking.minutes', { minutes }),
      label,
    );
}
