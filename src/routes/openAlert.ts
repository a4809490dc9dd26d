import type { AlertKind } from '../services/api/generated/api.schemas';
import type { NotificationData } from '../services/device/Notifications';
import { navigationRef } from './rootStack';

/** Opens the item of a tapped alert. `data` comes from `createAlertNotification`. */
export function openAlert({ kind, practiceId = '', subjectId = '', date }: NotificationData): void {
  switch (kind as AlertKind) {
    case 'news':
      return navigationRef.navigate('ProviderNews', { practiceId });
    case 'request_accepted':
    case 'request_declined':
    case 'request_done':
      return navigationRef.navigate('RequestDetail', { requestId: subjectId });
    case 'request_cancelled':
      return navigationRef.navigate('ProviderDetail', { practiceId });
    case 'booking_cancelled_by_practice':
      return navigationRef.navigate('MyBookings');
    case 'invitation':
      return navigationRef.navigate('Tabs', { screen: 'More' }, { pop: true });
    case 'request_new':
    case 'request_withdrawn':
      return navigationRef.navigate('ConsoleRequest', { requestId: subjectId });
    case 'booking_new':
    case 'booking_cancelled_by_patient':
      return navigationRef.navigate('ConsoleSchedule', { date });
  }
}
