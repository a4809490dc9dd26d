import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { PracticeSummary } from '../../services/api/generated/api.schemas';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import type { ProviderKind } from '../../shared/domain/diary/savedProvider';
import { formatAddress } from '../../shared/domain/practice/provider';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { LoadingPlaceholder } from '../Reception/LoadingPlaceholder';
import { describeKind } from './describeProvider';
import { KindIcon } from './KindIcon';
import { StatusLine } from './StatusLine';
import { useDirectorySearch } from './useDirectorySearch';

export interface DirectoryResultOptions {
  onSelect: (practice: PracticeSummary) => void;
  excludedPracticeId?: string;
  /** A control at the end of each row, in place of the chevron. A narrow layout leaves it out. */
  renderTrailing?: (practice: PracticeSummary) => ReactNode;
  /** The action to offer when nothing matches `query`. */
  renderNoResultAction?: (query: string) => ReactNode;
}

interface DirectoryResultsProps extends DirectoryResultOptions {
  query: string;
  kind: ProviderKind | null;
}

export function DirectoryResults({
  query,
  kind,
  onSelect,
  excludedPracticeId,
  renderTrailing,
  renderNoResultAction,
}: DirectoryResultsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const search = useDirectorySearch(query, kind);
  const practices = search.data?.filter(practice => practice.id !== excludedPracticeId);

  if (practices === undefined || (practices.length === 0 && search.isPlaceholderData)) {
    return <LoadingPlaceholder error={search.error} onRetry={search.refetch} />;
  }
  if (practices.length === 0) {
    return (
      <EmptyState
        illustration={<Illustration icon="search" tone="neutral" />}
        title={t('providers.search.noResultTitle')}
        message={t('providers.search.noResultMessage')}
      >
        {renderNoResultAction?.(query)}
      </EmptyState>
    );
  }
  return (
    <>
      <ListCard>
        {practices.map(practice => (
          <ListRow
            key={practice.id}
            title={practice.name}
            titleWeight="bold"
            subtitle={describeKind(practice)}
            leading={<KindIcon kind={practice.kind} size={40} />}
            trailing={!isNarrow && renderTrailing?.(practice)}
            hasChevron={!isNarrow && !renderTrailing}
            onPress={() => onSelect(practice)}
          >
            <Text variant="secondary" color="textMuted">
              {formatAddress(practice)}
            </Text>
            {!search.isRefetchError && <StatusLine status={practice.openStatus} />}
          </ListRow>
        ))}
      </ListCard>
      {search.error && <Notice icon="cloud-offline" message={getErrorMessage(search.error)} />}
      {search.hasNextPage && (
        <Button
          label={t('common.showMore')}
          variant="outline"
          isLoading={search.isFetchingNextPage}
          onPress={search.fetchNextPage}
        />
      )}
    </>
  );
}
