import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useNow } from '../../../hooks/useNow';
import { useDevice } from '../../../services/device/DeviceContext';
import { countDaysBetween, getLocalDate } from '../../../shared/domain/calendarDate';
import { getReminderSchedule } from '../../../shared/domain/reminders/reminderSchedule';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectReminderSources } from '../../../shared/redux/reminders/selectors';

const NOTICE_DAY_COUNT = 14;

/** Shown when a reminder of the coming days would not be delivered. */
export function ReminderPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { externalApps } = useDevice();
  const now = useNow();
  const today = getLocalDate(now);
  const { status, requestPermission } = useNotificationPermission();
  const sources = useAppSelector(state => selectReminderSources(state, today));
  const isPermissionMissing = status !== null && status !== 'granted';
  const nextReminder = useMemo(
    () => isPermissionMissing && getReminderSchedule(sources, now)[0],
    [isPermissionMissing, sources, now],
  );
  if (
    !nextReminder ||
    countDaysBetween(today, getLocalDate(nextReminder.triggerAt)) > NOTICE_DAY_COUNT
  ) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('daily.reminders.offTitle')}
      message={t('daily.reminders.offMessage')}
      action={
        status === 'blocked'
          ? { label: t('common.openSettings'), onPress: externalApps.openSystemSettings }
          : { label: t('daily.reminders.allow'), onPress: requestPermission }
      }
    />
  );
}
