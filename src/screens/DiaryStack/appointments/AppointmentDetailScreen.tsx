import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Divider } from '../../../components/common/Divider';
import { Screen } from '../../../components/common/Screen';
import { Text } from '../../../components/common/Text';
import { DeletedRecordScreen } from '../../../components/Diary/DeletedRecordScreen';
import { DetailRow } from '../../../components/Diary/DetailRow';
import { describeReminder, describeStart } from '../../../components/Diary/describeAppointment';
import { useBookingCancellation } from '../../../hooks/useBookingCancellation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../routes/rootStack';
import { isUpcoming } from '../../../shared/domain/diary/appointmentStatus';
import { listCancellableAppointments } from '../../../shared/domain/reception/bookedAppointment';
import { selectRecord } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { DeleteButton } from '../components/DeleteButton';
import { useDeleteRecord } from '../hooks/useDeleteRecord';
import { useProfileTitle } from '../hooks/useProfileTitle';
import { BookingBadge } from './BookingBadge';
import { ProviderRow } from './ProviderRow';
import { ShareAppointmentButton } from './ShareAppointmentButton';

export function AppointmentDetailScreen({
  route,
  navigation,
}: ScreenProps<'AppointmentDetail'>): ReactElement {
  const { appointmentId } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const deleteWithUndo = useDeleteRecord();
  const { offerCancellation, confirmCancellation, isCancelling } = useBookingCancellation();
  const appointment = useAppSelector(state => selectRecord(state, 'appointments', appointmentId));
  const title = useProfileTitle(t('diary.appointments.single'), appointment?.profileId);

  if (appointment === undefined) {
    return <DeletedRecordScreen title={title} />;
  }
  const { profileId, minutes, notes, reminderMinutesBefore, cancelledBy } = appointment;
  const isActive = isUpcoming(appointment, now) && cancelledBy === null;
  const bookings = listCancellableAppointments([appointment], now);

  async function deleteAndLeave(): Promise<void> {
    const shouldDelete = await offerCancellation(bookings);
    if (shouldDelete && (await deleteWithUndo('appointments', appointmentId))) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={title} hasBand>
      <Card>
        <Column>
          <Text role="heading" variant="heading">
            {appointment.title}
          </Text>
          <Text variant="cardTitle" weight="semibold" color={isActive ? 'primary' : 'textMuted'}>
            {describeStart(appointment, formatter)}
          </Text>
          <BookingBadge appointment={appointment} />
        </Column>
        <Divider />
        {minutes !== null && (
          <DetailRow
            label={t('diary.appointments.duration')}
            value={t('diary.appointments.minutes', { count: minutes })}
          />
        )}
        {isActive && (
          <DetailRow
            label={t('diary.reminder.label')}
            value={describeReminder(reminderMinutesBefore, t)}
          />
        )}
        {notes !== '' && <DetailRow label={t('diary.appointments.notes')} value={notes} />}
        <Button
          label={t('diary.appointments.edit')}
          icon="create-outline"
          variant="tonal"
          onPress={() => navigation.navigate('AppointmentForm', { profileId, appointmentId })}
        />
      </Card>
      <ProviderRow appointment={appointment} />
      {isActive && <ShareAppointmentButton appointment={appointment} />}
      {bookings.map(({ bookingId }) => (
        <Button
          key={bookingId}
          label={t('reception.cancellation.confirm', { count: 1 })}
          icon="close-circle-outline"
          variant="outline"
          isLoading={isCancelling}
          onPress={() => void confirmCancellation(bookingId)}
        />
      ))}
      <DeleteButton label={t('diary.appointments.delete')} onDelete={deleteAndLeave} />
    </Screen>
  );
}
