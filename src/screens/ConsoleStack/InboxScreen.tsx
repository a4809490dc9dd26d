import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { Illustration } from '../../components/common/Illustration';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { usePagedList } from '../../hooks/usePagedList';
import { joinDetails } from '../../locales/joinDetails';
import {
  getListPracticeRequestsQueryKey,
  listPracticeRequests,
  useGetConsoleSummary,
} from '../../services/api/generated/api';
import type {
  ListPracticeRequestsParams,
  RequestType,
} from '../../services/api/generated/api.schemas';
import { ConsoleListScreen } from './components/ConsoleListScreen';
import { InboxRequestCard } from './components/inbox/InboxRequestCard';
import { usePracticeId } from './hooks/usePracticeId';

const FILTERS = ['new', 'accepted', 'closed'] as const;
type InboxFilter = (typeof FILTERS)[number];

// Open requests are a queue; closed ones are looked up, mostly soon after.
const FILTER_PARAMS: Record<InboxFilter, ListPracticeRequestsParams> = {
  new: { status: ['sent'], order: 'oldest' },
  accepted: { status: ['accepted'], order: 'oldest' },
  closed: { status: ['done', 'declined', 'withdrawn'], order: 'newest' },
};

const REQUEST_TYPES = ['prescription', 'referral', 'appointment'] as const;

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const practiceId = usePracticeId();
  const [filter, setFilter] = useState<InboxFilter>('new');
  const [type, setType] = useState<RequestType | null>(null);
  const params = { ...FILTER_PARAMS[filter], type, limit: 50 };
  const list = usePagedList(getListPracticeRequestsQueryKey(practiceId, params), cursor =>
    listPracticeRequests(practiceId, { ...params, cursor }),
  );
  const newCount = useGetConsoleSummary(practiceId).data?.newRequestCount ?? 0;
  const emptyCause = type === null ? filter : 'filtered';
  return (
    <ConsoleListScreen
      title={t('console.inbox.title')}
      list={list}
      feature="requests"
      renderItem={request => <InboxRequestCard request={request} />}
      listHeader={
        <>
          <SegmentedControl
            label={t('console.inbox.status')}
            container="screen"
            options={FILTERS.map(value => ({
              value,
              label: joinDetails(
                t(`console.inbox.filters.${value}`),
                value === 'new' && newCount > 0 && String(newCount),
              ),
            }))}
            value={filter}
            onChange={setFilter}
          />
          <ChipGroup
            label={t('reception.request.type')}
            container="screen"
            options={[
              { value: null, label: t('console.all') },
              ...REQUEST_TYPES.map(value => ({ value, label: t(`reception.types.${value}`) })),
            ]}
            value={type}
            onChange={setType}
          />
        </>
      }
      emptyState={
        <EmptyState
          illustration={<Illustration icon={type === null ? 'checkmark-done' : 'funnel'} />}
          title={t(`console.inbox.empty.${emptyCause}.title`)}
          message={t(`console.inbox.empty.${emptyCause}.message`)}
        >
          {type !== null && (
            <Button label={t('common.showAll')} variant="outline" onPress={() => setType(null)} />
          )}
        </EmptyState>
      }
    />
  );
}
