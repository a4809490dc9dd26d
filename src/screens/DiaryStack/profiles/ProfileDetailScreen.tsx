import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Divider } from '../../../components/common/Divider';
import { Footnote } from '../../../components/common/Footnote';
import { IconCircle } from '../../../components/common/IconCircle';
import { Row } from '../../../components/common/Row';
import { Screen } from '../../../components/common/Screen';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Text } from '../../../components/common/Text';
import { DeletedRecordScreen } from '../../../components/Diary/DeletedRecordScreen';
import { DetailRow } from '../../../components/Diary/DetailRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { ScreenProps } from '../../../routes/rootStack';
import { getProfileName } from '../../../shared/domain/diary/profile';
import { selectProfiles, selectRecord } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { DeleteButton } from '../components/DeleteButton';
import { ContactList } from './ContactList';
import { useDeleteProfile } from './useDeleteProfile';

export function ProfileDetailScreen({
  route,
  navigation,
}: ScreenProps<'ProfileDetail'>): ReactElement {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isNarrow = useIsNarrow();
  const profile = useAppSelector(state => selectRecord(state, 'profiles', profileId));
  const isOnlyProfile = useAppSelector(state => selectProfiles(state).length === 1);
  const confirmAndDelete = useDeleteProfile();

  if (profile === undefined) {
    return <DeletedRecordScreen title={t('diary.profile.label')} />;
  }
  const name = getProfileName(profile, t);
  return (
    <Screen title={t('diary.profile.label')} hasBand>
      <Card>
        <Row gap="md">
          {!isNarrow && <IconCircle icon="person" size={48} />}
          <Column fill>
            <Text role="heading" variant="heading">
              {name}
            </Text>
            {profile.birthDate !== null && (
              <Text variant="secondary" color="textMuted">
                {t('diary.profile.born', { date: formatDate(profile.birthDate) })}
              </Text>
            )}
          </Column>
        </Row>
        <Divider />
        <DetailRow label={t('diary.profile.bloodType')} value={profile.bloodType ?? ''} />
        <DetailRow label={t('diary.profile.allergies')} value={profile.allergies} />
        <DetailRow label={t('diary.profile.conditions')} value={profile.conditions} />
        <Button
          label={t('diary.profile.edit')}
          icon="create-outline"
          variant="tonal"
          onPress={() => navigation.navigate('ProfileForm', { profileId })}
        />
      </Card>
      <SectionHeader title={t('diary.contacts.title')} />
      <ContactList profileId={profileId} />
      {isOnlyProfile ? (
        <Footnote text={t('diary.profile.lastProfile')} />
      ) : (
        <DeleteButton
          label={t('diary.profile.delete')}
          onDelete={() => confirmAndDelete(profile)}
        />
      )}
    </Screen>
  );
}
