import { createFormatter } from '../locales/formatter';
import { getLanguage, i18n } from '../locales/i18n';
import { getBerlinDate, isDeviceOnBerlinTime } from '../shared/domain/berlinTime';
import type { AlertResponse } from './api/generated/api.schemas';
import type { LocalNotification } from './device/Notifications';

// The date is absolute, because a notification can stay on the screen for days.
function formatStart(start: string): string {
  const { formatDate, formatTime } = createFormatter(getLanguage());
  const text = `${formatDate(getBerlinDate(start), 'weekdayDayMonth')}, ${formatTime(start, 'berlin')}`;
  return isDeviceOnBerlinTime(new Date(start))
    ? text
    : i18n.t('providers.status.germanTime', { text });
}

function describeAlert({ practiceName, detail, start }: AlertResponse): string {
  return [practiceName, start ? formatStart(start) : detail].filter(Boolean).join(': ');
}

/** Without details, the notification names no practice, person, medication or reply. */
export function createAlertNotification(
  alert: AlertResponse,
  { hasDetails }: { hasDetails: boolean },
): LocalNotification {
  const { id, kind, practiceId, subjectId, start } = alert;
  return {
    id,
    channel: { id: 'alerts', name: i18n.t('reception.alerts.channel') },
    title: i18n.t(`reception.alerts.kinds.${kind}`),
    body: hasDetails ? describeAlert(alert) : i18n.t('reception.alerts.privateBody'),
    data: {
      source: 'alert',
      kind,
      practiceId,
      subjectId,
      ...(start && { date: getBerlinDate(start) }),
    },
  };
}
