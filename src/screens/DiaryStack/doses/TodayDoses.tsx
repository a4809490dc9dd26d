import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/common/Divider';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { useNow } from '../../../hooks/useNow';
import { getLocalDate, getLocalInstant } from '../../../shared/domain/calendarDate';
import { getProfileName } from '../../../shared/domain/diary/profile';
import { selectTodayDoses } from '../../../shared/redux/doses/selectors';
import { switchProfile } from '../../../shared/redux/diary/profileSelectionSlice';
import { selectHistoryStatus, selectProfiles } from '../../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { spacing } from '../../../styles/tokens';
import { DoseGroup } from './DoseGroup';
import { DoseRow } from './DoseRow';
import { HistoryNotice } from '../components/HistoryNotice';

const MAX_UNGROUPED_DOSE_COUNT = 4;

/** Rows for a card. It also points to other profiles with due doses, which share a reminder. */
export function TodayDoses({ profileId }: { profileId: string }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const today = getLocalDate(now);
  const allDoses = useAppSelector(state => selectTodayDoses(state, today));
  const profiles = useAppSelector(selectProfiles);
  const isHistoryReady = useAppSelector(selectHistoryStatus) === 'ready';
  const doses = allDoses.filter(dose => dose.medication.profileId === profileId);
  if (!isHistoryReady) {
    return doses.length > 0 ? (
      <View style={styles.notice}>
        <HistoryNotice />
      </View>
    ) : null;
  }

  const isDue = (time: string): boolean => getLocalInstant(today, time) <= now;
  const countDueDoses = (id: string): number =>
    allDoses.filter(
      dose => dose.medication.profileId === id && dose.status === 'unmarked' && isDue(dose.time),
    ).length;
  const otherProfiles = profiles.filter(({ id }) => id !== profileId && countDueDoses(id) > 0);
  const rows =
    doses.length <= MAX_UNGROUPED_DOSE_COUNT
      ? doses.map(dose => <DoseRow key={dose.id} dose={dose} isDue={isDue(dose.time)} />)
      : [...new Set(doses.map(dose => dose.time))].map(time => (
          <DoseGroup
            key={`${profileId}/${today}T${time}`}
            time={time}
            doses={doses.filter(dose => dose.time === time)}
            isDue={isDue(time)}
          />
        ));
  const otherRows = otherProfiles.map(profile => (
    <ListRow
      key={profile.id}
      leading={<Icon name="people" color="warning" size={28} />}
      title={t('daily.doses.dueForOther', {
        count: countDueDoses(profile.id),
        name: getProfileName(profile, t),
      })}
      titleColor="warning"
      onPress={() => dispatch(switchProfile(profile.id))}
    />
  ));
  return (
    <>
      {[...rows, ...otherRows].map(row => (
        <Fragment key={row.key}>
          <Divider />
          {row}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
