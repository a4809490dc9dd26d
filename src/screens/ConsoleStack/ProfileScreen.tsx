import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPracticeProfile } from '../../services/api/generated/api';
import { ProfileEditor } from './components/profile/ProfileEditor';
import { QueryScreen } from './components/QueryScreen';
import { usePracticeId } from './hooks/usePracticeId';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetPracticeProfile(usePracticeId());
  return (
    <QueryScreen title={t('console.profile.title')} query={query}>
      {profile => <ProfileEditor profile={profile} />}
    </QueryScreen>
  );
}
