import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPracticeProfile } from '../../services/api/generated/api';
import { ContactsEditor } from './components/profile/ContactsEditor';
import { QueryScreen } from './components/QueryScreen';
import { usePracticeId } from './hooks/usePracticeId';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetPracticeProfile(usePracticeId());
  return (
    <QueryScreen title={t('console.contacts.title')} query={query}>
      {profile => <ContactsEditor profile={profile} />}
    </QueryScreen>
  );
}
