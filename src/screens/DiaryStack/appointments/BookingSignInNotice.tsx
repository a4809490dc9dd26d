import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../hooks/useUser';
import { listCancellableAppointments } from '../../../shared/domain/reception/bookedAppointment';
import { selectRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

/** Shown while a cancellation by the practice would not reach this phone, as after a restore. */
export function BookingSignInNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const user = useUser();
  const appointments = useAppSelector(state => selectRecords(state, 'appointments'));
  if (user !== null || listCancellableAppointments(appointments, now).length === 0) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="calendar"
      message={t('diary.appointments.signInHint')}
      action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
