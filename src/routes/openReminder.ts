import type { NotificationData } from '../services/device/Notifications';
import { switchProfile } from '../shared/redux/diary/profileSelectionSlice';
import type { AppDispatch } from '../shared/redux/store';
import { navigationRef } from './rootStack';

/** `data` is that of `createReminderNotification`. */
export function openReminder(data: NotificationData, dispatch: AppDispatch): void {
  const { kind, profileId = '', recordId = '' } = data;
  if (profileId !== '') {
    dispatch(switchProfile(profileId));
  }
  if (kind === 'appointment') {
    navigationRef.navigate('AppointmentDetail', { appointmentId: recordId });
  } else if (kind === 'vaccination') {
    navigationRef.navigate('VaccinationList', { profileId });
  } else if (kind === 'refill') {
    navigationRef.navigate('MedicationDetail', { medicationId: recordId });
  } else {
    navigationRef.navigate('Tabs', { screen: 'Diary' }, { pop: true });
  }
}
