import { capitalize, createFormatter } from '../../../locales/formatter';
import { getLanguage, i18n } from '../../../locales/i18n';
import { joinDetails } from '../../../locales/joinDetails';
import type {
  NotificationData,
  ScheduledNotification,
} from '../../../services/device/Notifications';
import { getLocalDate } from '../../domain/calendarDate';
import { getMedicationLabel } from '../../domain/diary/medication';
import type { Reminder } from '../../domain/reminders/reminderSchedule';
import { selectProfiles, selectProviderName, selectRecord } from '../diary/selectors';
import type { RootState } from '../rootReducer';

interface ReminderContent {
  /** Names no practice, person or medication. */
  genericBody: string;
  /** One line per record, with the profile that it belongs to. */
  details: { profileId: string; text: string }[];
  recordId?: string;
}

function describeReminder(reminder: Reminder, state: RootState): ReminderContent {
  const { t } = i18n;
  const formatter = createFormatter(getLanguage());
  const genericBody = t('daily.reminders.openForDetails');
  const triggerDate = getLocalDate(reminder.triggerAt);
  switch (reminder.kind) {
    case 'doses': {
      const details = reminder.doses.map(({ medication }) => ({
        profileId: medication.profileId,
        text: getMedicationLabel(medication),
      }));
      const time = formatter.formatTime(reminder.triggerAt);
      return {
        genericBody: t('daily.reminders.doseCount', { count: details.length, time }),
        details,
      };
    }
    case 'appointment': {
      const { appointment } = reminder;
      const time = capitalize(formatter.formatDateTime(appointment.start, reminder.triggerAt));
      const parts = [time, appointment.title, selectProviderName(state, appointment)];
      const text = joinDetails(...parts);
      const details = [{ profileId: appointment.profileId, text }];
      return { genericBody: time, details, recordId: appointment.id };
    }
    case 'vaccination': {
      const { id, profileId, vaccine, nextDue } = reminder.vaccination;
      const date = formatter.formatRelativeDate(nextDue ?? triggerDate, triggerDate);
      const text = t('daily.reminders.vaccinationDue', { vaccine, date });
      return { genericBody, details: [{ profileId, text }], recordId: id };
    }
    case 'refill': {
      const { medication, runOutDate } = reminder.refill;
      const date = formatter.formatRelativeDate(runOutDate, triggerDate);
      const text = t('daily.reminders.runsOut', { name: getMedicationLabel(medication), date });
      const details = [{ profileId: medication.profileId, text }];
      return { genericBody, details, recordId: medication.id };
    }
    case 'renewal':
      return { genericBody: t('daily.reminders.renewalBody'), details: [] };
  }
}

export function createReminderNotification(
  reminder: Reminder,
  state: RootState,
): ScheduledNotification {
  const { id, kind, triggerAt } = reminder;
  const { genericBody, details, recordId = '' } = describeReminder(reminder, state);
  const hasSeveralProfiles = selectProfiles(state).length > 1;
  const detailLines = details.map(({ profileId, text }) => {
    const name = selectRecord(state, 'profiles', profileId)?.name;
    return hasSeveralProfiles && name ? `${name}: ${text}` : text;
  });
  const profileId = details[0]?.profileId ?? '';
  const data: NotificationData = { source: 'reminder', kind, profileId, recordId };
  return {
    id,
    triggerAt,
    channel: { id: 'reminders', name: i18n.t('daily.reminders.channel') },
    title: i18n.t(`daily.reminders.titles.${kind}`),
    body: (state.settings.showNotificationDetails && detailLines.join('\n')) || genericBody,
    data,
  };
}
