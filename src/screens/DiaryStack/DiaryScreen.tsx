import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackupPrompt } from '../../components/Backup/BackupPrompt';
import { Column } from '../../components/common/Column';
import { Footnote } from '../../components/common/Footnote';
import { Grid } from '../../components/common/Grid';
import { IconButton } from '../../components/common/IconButton';
import { ListCard } from '../../components/common/ListCard';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { ProfileSwitcher } from '../../components/Diary/ProfileSwitcher';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectCurrentProfile } from '../../shared/redux/diary/selectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { spacing } from '../../styles/tokens';
import { AppointmentTile } from './appointments/AppointmentTile';
import { BookingSignInNotice } from './appointments/BookingSignInNotice';
import { ReminderPermissionNotice } from './doses/ReminderPermissionNotice';
import { TodayDoses } from './doses/TodayDoses';
import { MedicationTile } from './medications/MedicationTile';
import { NoteTile } from './notes/NoteTile';
import { ProfileRow } from './profiles/ProfileRow';
import { RefillWarnings } from './refill/RefillWarnings';
import { SummaryTile } from './summary/SummaryTile';
import { VaccinationTile } from './vaccinations/VaccinationTile';
import { VitalsTile } from './vitals/VitalsTile';

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrow();
  const profile = useAppSelector(selectCurrentProfile);
  const isProfileNamed = profile.name !== '';
  const privacyNote = <Footnote icon="lock-closed" text={t('diary.onlyOnPhone')} />;
  return (
    <Screen title={t('common.tabs.diary')} hasBand headerActions={!isNarrow && privacyNote}>
      <ListCard>
        <Column>
          <Row style={styles.switcher}>
            <Column fill>
              <ProfileSwitcher />
            </Column>
            <IconButton
              icon="person-add"
              variant="tonal"
              label={t('diary.profile.add')}
              onPress={() => navigation.navigate('ProfileForm')}
            />
          </Row>
          <TodayDoses profileId={profile.id} />
        </Column>
        {!isProfileNamed && <ProfileRow profile={profile} />}
      </ListCard>
      {/* The key makes it read the permission again after a form has asked for it. */}
      <ReminderPermissionNotice key={String(isFocused)} />
      <BookingSignInNotice />
      <RefillWarnings profileId={profile.id} />
      <Grid>
        <AppointmentTile profileId={profile.id} />
        <MedicationTile profileId={profile.id} />
        <VaccinationTile profileId={profile.id} />
        <VitalsTile profileId={profile.id} />
        <NoteTile profileId={profile.id} />
        <SummaryTile profileId={profile.id} />
      </Grid>
      {isProfileNamed && (
        <ListCard>
          <ProfileRow profile={profile} />
        </ListCard>
      )}
      <BackupPrompt />
      {isNarrow && privacyNote}
    </Screen>
  );
}

const styles = StyleSheet.create({ switcher: { paddingVertical: spacing.sm } });
