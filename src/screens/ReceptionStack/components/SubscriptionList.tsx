import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/common/ListCard';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useSavedProviders } from '../../../hooks/useSavedProviders';
import {
  getListSubscriptionsQueryKey,
  listSubscriptions,
} from '../../../services/api/generated/api';
import { fetchAllPages } from '../../../services/api/pagination';
import { newsConsentSet } from '../../../shared/redux/account/accountSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { LoadingPlaceholder } from '../../../components/Reception/LoadingPlaceholder';
import { StaleNotice } from '../../../components/Reception/StaleNotice';
import { SubscriptionRow } from './SubscriptionRow';

/** A switch for each saved practice, and for each one that was subscribed on another device. */
export function SubscriptionList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const providers = useSavedProviders();
  const hasNewsConsent = useAppSelector(state => state.account.hasNewsConsent);
  const query = useQuery({
    queryKey: getListSubscriptionsQueryKey(),
    queryFn: () => fetchAllPages(listSubscriptions),
  });
  const subscriptions = query.data;
  if (subscriptions === undefined) {
    return <LoadingPlaceholder error={query.error} onRetry={query.refetch} cardCount={1} />;
  }

  const namesById = new Map([
    ...providers.flatMap(({ practiceId, details }) =>
      practiceId ? [[practiceId, details.name] as const] : [],
    ),
    ...subscriptions.map(({ practiceId, practiceName }) => [practiceId, practiceName] as const),
  ]);

  return (
    <>
      <StaleNotice error={query.error} onRetry={query.refetch} />
      <ListCard>
        {[...namesById].map(([practiceId, name]) => (
          <SubscriptionRow
            key={practiceId}
            practiceId={practiceId}
            name={name}
            isSubscribed={subscriptions.some(other => other.practiceId === practiceId)}
            onChanged={query.refetch}
          />
        ))}
        <SwitchRow
          label={t('reception.notifications.newPractices')}
          description={t('reception.notifications.newPracticesHint')}
          value={hasNewsConsent ?? false}
          onChange={hasConsent => dispatch(newsConsentSet(hasConsent))}
        />
      </ListCard>
    </>
  );
}
