import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/common/Tile';
import { getAppointmentDate } from '../../../components/Diary/describeAppointment';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { findNextAppointment } from '../../../shared/domain/diary/appointmentStatus';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SECTION_APPEARANCE } from '../sectionAppearance';

export function AppointmentTile({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const appointments = useAppSelector(state =>
    selectProfileRecords(state, 'appointments', profileId),
  );
  const next = findNextAppointment(appointments, now);
  const summary = next
    ? t('diary.appointments.next', {
        date: formatter.formatRelativeDate(getAppointmentDate(next), getLocalDate(now)),
      })
    : t(appointments.length > 0 ? 'diary.appointments.noneUpcoming' : 'diary.noneYet');
  return (
    <Tile
      {...SECTION_APPEARANCE.appointments}
      title={t('diary.appointments.title')}
      summary={summary}
      onPress={() => navigation.navigate('AppointmentList', { profileId })}
    />
  );
}
