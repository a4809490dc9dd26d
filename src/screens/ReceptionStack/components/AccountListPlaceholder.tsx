import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import type { IconName } from '../../../components/common/Icon';
import { Illustration } from '../../../components/common/Illustration';
import type { PagedList } from '../../../hooks/usePagedList';
import { useUser } from '../../../hooks/useUser';
import { LoadingPlaceholder } from '../../../components/Reception/LoadingPlaceholder';
import { SignInPrompt } from './SignInPrompt';

interface AccountListPlaceholderProps {
  list: PagedList<unknown>;
  emptyIcon: IconName;
  emptyTitle: string;
  emptyMessage: string;
}

/** The signed-out, loading, error and empty states of a list that belongs to the account. */
export function AccountListPlaceholder({
  list,
  emptyIcon,
  emptyTitle,
  emptyMessage,
}: AccountListPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useUser() === null) {
    return <SignInPrompt />;
  }
  if (list.items === undefined) {
    return <LoadingPlaceholder error={list.error} onRetry={list.refetch} />;
  }
  return (
    <EmptyState
      illustration={<Illustration icon={emptyIcon} />}
      title={emptyTitle}
      message={emptyMessage}
    >
      <Button
        label={t('reception.chooseProvider')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Providers' }, { pop: true })}
      />
    </EmptyState>
  );
}
