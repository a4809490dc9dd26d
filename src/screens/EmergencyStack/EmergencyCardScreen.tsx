import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ProfileSwitcher } from '../../components/Diary/ProfileSwitcher';
import type { ScreenProps } from '../../routes/rootStack';
import { selectCurrentProfile, selectProfiles } from '../../shared/redux/diary/selectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { EmergencyCard } from './components/EmergencyCard';

export function EmergencyCardScreen({ navigation }: ScreenProps<'EmergencyCard'>): ReactElement {
  const { t } = useTranslation();
  const profile = useAppSelector(selectCurrentProfile);
  const hasSeveralProfiles = useAppSelector(state => selectProfiles(state).length > 1);
  return (
    <Screen
      title={t('emergency.card.title')}
      headerActions={
        <IconButton
          icon="share-outline"
          label={t('daily.emergencyCard.share')}
          onPress={() =>
            navigation.navigate('DocumentPreview', { kind: 'emergencyCard', profileId: profile.id })
          }
        />
      }
    >
      {hasSeveralProfiles && <ProfileSwitcher container="screen" />}
      <EmergencyCard profile={profile} />
      <Button
        label={t('emergency.card.edit')}
        icon="create-outline"
        variant="outline"
        onPress={() => navigation.navigate('ProfileDetail', { profileId: profile.id })}
      />
    </Screen>
  );
}
