import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListRow } from '../../../components/common/ListRow';
import type { Profile } from '../../../shared/domain/diary/profile';

export function ProfileRow({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNamed = profile.name !== '';

  function openProfile(): void {
    navigation.navigate('ProfileDetail', { profileId: profile.id });
    if (!isNamed) {
      // Saving the form returns to the details, which offer the emergency contacts.
      navigation.navigate('ProfileForm', { profileId: profile.id });
    }
  }

  return (
    <ListRow
      leading={<IconCircle icon="person" size={36} />}
      title={t(isNamed ? 'diary.profile.details' : 'diary.profile.setUp')}
      subtitle={t(isNamed ? 'diary.profile.detailsSummary' : 'diary.profile.setUpSummary')}
      onPress={openProfile}
    />
  );
}
