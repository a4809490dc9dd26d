import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CalendarDate, DateRange } from '../../../shared/domain/calendarDate';
import type { Medication } from '../../../shared/domain/diary/medication';
import { selectProviderName } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

interface PrescriberAbsenceNoticeProps {
  medication: Medication;
  absence: DateRange;
  today: CalendarDate;
}

export function PrescriberAbsenceNotice({
  medication,
  absence,
  today,
}: PrescriberAbsenceNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const name = useAppSelector(state => selectProviderName(state, medication));
  const [from, to] = [absence.from, absence.to].map(date => formatDate(date, 'dayMonth'));
  const { providerId } = medication;
  if (absence.from > today || providerId === null) {
    return <Notice tone="warning" message={t('daily.refill.absenceAhead', { name, from, to })} />;
  }
  return (
    <Notice
      tone="warning"
      message={t('daily.refill.absenceNow', { name, to })}
      action={{
        label: t('daily.refill.showCover'),
        onPress: () => navigation.navigate('ProviderDetail', { providerId }),
      }}
    />
  );
}
