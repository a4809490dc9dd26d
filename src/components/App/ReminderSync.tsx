import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { selectReminderSources } from '../../shared/redux/reminders/selectors';
import { showErrorToast } from '../common/toast';
import { getLocalDate } from '../../shared/domain/calendarDate';
import { selectProfiles } from '../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { applyReminderSchedule } from '../../shared/redux/reminders/reminderThunks';

/** Schedules the reminders at start, when their data changes and on return to the foreground. */
export function ReminderSync(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const utcOffset = now.getTimezoneOffset();
  const sources = useAppSelector(state => selectReminderSources(state, getLocalDate(now)));
  const profiles = useAppSelector(selectProfiles);
  const settings = useAppSelector(state => state.settings);

  useEffect(() => {
    const applySchedule = (): void => {
      dispatch(applyReminderSchedule()).catch(() => showErrorToast(t('daily.reminders.failed')));
    };
    applySchedule();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        applySchedule();
      }
    });
    return () => subscription.remove();
  }, [dispatch, t, sources, profiles, settings, utcOffset]);

  return null;
}
