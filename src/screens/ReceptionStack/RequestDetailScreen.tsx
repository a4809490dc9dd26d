import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/common/Icon';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../routes/rootStack';
import { hasErrorCode } from '../../services/api/ApiError';
import { useGetRequest } from '../../services/api/generated/api';
import { LoadingPlaceholder } from '../../components/Reception/LoadingPlaceholder';
import { RequestCard } from './components/RequestCard';
import { SignInPrompt } from './components/SignInPrompt';
import { StaleNotice } from '../../components/Reception/StaleNotice';
import { UnavailableState } from './components/UnavailableState';

/** What a tapped alert about a request opens. */
export function RequestDetailScreen({
  route,
  navigation,
}: ScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useUser() !== null;
  const query = useGetRequest(route.params.requestId, { query: { enabled: isSignedIn } });

  function renderContent(): ReactElement {
    const { data: request, error, refetch } = query;
    if (!isSignedIn) {
      return <SignInPrompt />;
    }
    if (hasErrorCode(error, 'not_found')) {
      return <UnavailableState message={t('errors.codes.not_found')} />;
    }
    if (request === undefined) {
      return <LoadingPlaceholder error={error} onRetry={refetch} cardCount={1} />;
    }
    return (
      <>
        <StaleNotice error={error} onRetry={refetch} />
        <RequestCard request={request} />
        <ListCard>
          <ListRow
            title={request.practiceName}
            leading={<Icon name="business-outline" size={22} />}
            onPress={() =>
              navigation.navigate('ProviderDetail', { practiceId: request.practiceId })
            }
          />
          <ListRow
            title={t('reception.requests.title')}
            leading={<Icon name="paper-plane-outline" size={22} />}
            onPress={() => navigation.navigate('MyRequests')}
          />
        </ListCard>
      </>
    );
  }

  return (
    <Screen title={t('reception.requests.detailTitle')} onRefresh={query.refetch}>
      {renderContent()}
    </Screen>
  );
}
