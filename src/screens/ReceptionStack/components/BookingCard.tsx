import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { ButtonRow } from '../../../components/common/ButtonRow';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { useBookingCancellation } from '../../../hooks/useBookingCancellation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinDetails } from '../../../locales/joinDetails';
import type { BookingResponse } from '../../../services/api/generated/api.schemas';
import { useDescribeSlot } from '../hooks/useDescribeSlot';
import { DiaryButton } from './DiaryButton';
import { RecordHeading } from '../../../components/Reception/RecordHeading';

export function BookingCard({ booking }: { booking: BookingResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeSlot = useDescribeSlot();
  const isOnline = useIsOnline();
  const { confirmCancellation, isCancelling } = useBookingCancellation();
  const { id, start, minutes, label, status, practiceId } = booking;
  const isBooked = status === 'booked';
  const details = joinDetails(
    booking.patientName,
    t('reception.booking.minutes', { minutes }),
    label,
  );

  return (
    <Card>
      <RecordHeading
        icon="calendar"
        title={describeSlot({ start })}
        badge={
          <Badge
            hasDot
            tone={isBooked ? 'success' : 'neutral'}
            label={t(`reception.bookings.${status}`)}
          />
        }
        lines={[booking.practiceName, details]}
      />
      {booking.cancelledBy === 'practice' && (
        <Notice
          tone="warning"
          message={t('reception.bookings.cancelledByPractice')}
          action={{
            label: t('reception.bookings.bookAgain'),
            onPress: () => navigation.navigate('BookAppointment', { practiceId }),
          }}
        />
      )}
      {isBooked && (
        <ButtonRow>
          <DiaryButton booking={booking} />
          <Button
            label={t('reception.cancellation.confirm', { count: 1 })}
            variant="outline"
            disabled={!isOnline}
            isLoading={isCancelling}
            onPress={() => confirmCancellation(id)}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
