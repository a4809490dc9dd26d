import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Icon } from '../../../components/common/Icon';
import { Illustration } from '../../../components/common/Illustration';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { useFormatter } from '../../../hooks/useFormatter';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';
import { formatAddress } from '../../../shared/domain/practice/provider';
import type { PatientInput } from '../../../shared/domain/reception/patient';
import type { BookingResult } from '../hooks/useBookingForm';
import { useDescribeSlot } from '../hooks/useDescribeSlot';
import { describePatient } from './describePatient';

interface BookingConfirmationProps {
  practice: PracticeDetail;
  result: BookingResult;
  patient: PatientInput;
}

export function BookingConfirmation({
  practice,
  result,
  patient,
}: BookingConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const describeSlot = useDescribeSlot();
  const title = t('reception.booking.booked.title');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen
      title={t('reception.booking.title')}
      hasBand
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        illustration={<Illustration icon="checkmark" tone="success" />}
        title={title}
        message={t('reception.booking.booked.message')}
      />
      <ListCard>
        <ListRow
          title={describeSlot(result)}
          subtitle={result.isInDiary ? t('reception.bookings.inDiary') : undefined}
          leading={<Icon name="calendar-outline" />}
        />
        <ListRow
          title={practice.name}
          subtitle={formatAddress(practice)}
          leading={<Icon name="location-outline" />}
        />
        <ListRow
          title={describePatient(patient, formatter)}
          leading={<Icon name="person-outline" />}
        />
      </ListCard>
      {!result.isInDiary && (
        <Notice tone="warning" message={t('reception.booking.booked.notInDiary')} />
      )}
    </Screen>
  );
}
