import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DateBadge } from '../../../components/common/DateBadge';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import {
  describeStartTime,
  getAppointmentDate,
} from '../../../components/Diary/describeAppointment';
import { useFormatter } from '../../../hooks/useFormatter';
import { capitalize } from '../../../locales/formatter';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import type { Appointment } from '../../../shared/domain/diary/appointment';
import { isUpcoming } from '../../../shared/domain/diary/appointmentStatus';
import { selectProviderName } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { BookingBadge } from './BookingBadge';

interface AppointmentRowProps {
  appointment: Appointment;
  now: Date;
}

export function AppointmentRow({ appointment, now }: AppointmentRowProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const providerName = useAppSelector(state => selectProviderName(state, appointment));
  const date = getAppointmentDate(appointment);
  const dateText = capitalize(formatter.formatRelativeDate(date, getLocalDate(now)));
  const isActive = isUpcoming(appointment, now) && appointment.cancelledBy === null;
  return (
    <ListRow
      leading={<DateBadge date={date} tone={isActive ? 'info' : 'neutral'} />}
      title={appointment.title}
      titleWeight="bold"
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    >
      <Text variant="secondary">{`${dateText}, ${describeStartTime(appointment, formatter)}`}</Text>
      {providerName !== '' && (
        <Text variant="secondary" color="textMuted">
          {providerName}
        </Text>
      )}
      <BookingBadge appointment={appointment} />
    </ListRow>
  );
}
