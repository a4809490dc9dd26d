import type { ReactElement } from 'react';
import { Screen } from '../../../components/common/Screen';
import { LoadingPlaceholder } from '../../../components/Reception/LoadingPlaceholder';
import type { QueryState } from '../hooks/consoleQueries';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Returns the screen that replaces the placeholder. */
  children: (data: Data) => ReactElement;
}

export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <LoadingPlaceholder error={query.error} onRetry={query.refetch} />
    </Screen>
  );
}
