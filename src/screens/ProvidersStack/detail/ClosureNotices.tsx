import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { getBerlinDate } from '../../../shared/domain/berlinTime';
import {
  findClosingHoliday,
  getCoverName,
  listAnnouncedAbsences,
} from '../../../shared/domain/practice/openStatus';
import type { Provider } from '../../../shared/domain/practice/provider';
import { ABSENCE_ICONS } from '../../../components/Providers/absenceIcons';

/** Names today's public holiday, and announces the absences that start soon. */
export function ClosureNotices({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatter();
  const today = getBerlinDate(useNow());
  const { schedule, status, practice } = provider;
  const holiday =
    schedule && status.state === 'publicHoliday' && findClosingHoliday(schedule, today);
  return (
    <>
      {holiday && (
        <Notice
          tone="info"
          icon="flag"
          title={holiday[language]}
          message={t('providers.hours.closedToday')}
        />
      )}
      {listAnnouncedAbsences(practice?.absences ?? [], today).map(absence => {
        const coverName = getCoverName(absence);
        const dates = [...new Set([absence.from, absence.to])]
          .map(date => formatDate(date, 'weekdayDayMonth'))
          .join(' – ');
        return (
          <Notice
            key={absence.id}
            tone="warning"
            icon={ABSENCE_ICONS[absence.reason]}
            title={t(`providers.absence.announced.${absence.reason}`, { dates })}
            message={
              coverName
                ? t('providers.absence.cover', { name: coverName })
                : t('providers.absence.noCoverNamed')
            }
          />
        );
      })}
    </>
  );
}
