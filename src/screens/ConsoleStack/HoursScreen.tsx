import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPracticeProfile } from '../../services/api/generated/api';
import { HoursEditor } from './components/hours/HoursEditor';
import { QueryScreen } from './components/QueryScreen';
import { usePracticeId } from './hooks/usePracticeId';

export function HoursScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetPracticeProfile(usePracticeId());
  return (
    <QueryScreen title={t('console.hours.title')} query={query}>
      {profile => <HoursEditor profile={profile} />}
    </QueryScreen>
  );
}
