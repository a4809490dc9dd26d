import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { FederalState } from '../../../../services/api/generated/api.schemas';
import { listClosingHolidays } from '../../../../shared/domain/practice/openStatus';
import { usePracticeToday } from '../../hooks/usePracticeToday';

interface HolidayCardProps {
  state: FederalState;
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

const UPCOMING_HOLIDAY_COUNT = 5;
const LOOKAHEAD_DAYS = 365;

export function HolidayCard({ state, isOpen, onChange }: HolidayCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatter();
  const today = usePracticeToday();
  const holidays = useMemo(
    () => listClosingHolidays({ state, hours: [] }, today, LOOKAHEAD_DAYS),
    [state, today],
  );
  return (
    <ListCard>
      <SwitchRow
        label={t('console.hours.openOnHolidays')}
        description={t(
          isOpen ? 'console.hours.holidaysOpenHint' : 'console.hours.holidaysClosedHint',
        )}
        value={isOpen}
        onChange={onChange}
      />
      {holidays.slice(0, UPCOMING_HOLIDAY_COUNT).map(({ date, holiday }) => (
        <ListRow
          key={date}
          title={holiday[language]}
          titleWeight="regular"
          value={formatDate(date, 'weekdayFull')}
        />
      ))}
    </ListCard>
  );
}
