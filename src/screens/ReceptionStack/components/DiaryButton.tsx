import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { OptionSheet } from '../../../components/common/OptionSheet';
import { showErrorToast, showToast } from '../../../components/common/toast';
import type { BookingResponse } from '../../../services/api/generated/api.schemas';
import { getProfileName } from '../../../shared/domain/diary/profile';
import { findInitialProfile } from '../../../shared/domain/reception/patient';
import {
  addBookingToDiary,
  selectBookedAppointment,
} from '../../../shared/redux/bookings/bookingThunks';
import { selectProfiles } from '../../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

/** Opens the booking's appointment, or adds one for a booking that was made on another device. */
export function DiaryButton({ booking }: { booking: BookingResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const profiles = useAppSelector(selectProfiles);
  const appointment = useAppSelector(state => selectBookedAppointment(state, booking.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addToDiary(profileId: string): void {
    dispatch(addBookingToDiary(booking, profileId)).then(
      () => showToast(t('reception.bookings.addedToDiary')),
      () => showErrorToast(t('records.saveFailed')),
    );
  }

  function handlePress(): void {
    const onlyProfile = findInitialProfile(profiles);
    if (appointment) {
      navigation.navigate('AppointmentDetail', { appointmentId: appointment.id });
    } else if (onlyProfile) {
      addToDiary(onlyProfile.id);
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Button
        label={t(appointment ? 'reception.bookings.showInDiary' : 'reception.bookings.addToDiary')}
        variant={appointment ? 'tonal' : 'primary'}
        onPress={handlePress}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('reception.booking.patientTitle')}
          options={profiles.map(profile => ({
            value: profile.id,
            label: getProfileName(profile, t),
          }))}
          value={undefined}
          onChange={addToDiary}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
