import type { ReactElement } from 'react';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';
import { getErrorMessage } from '../../services/api/getErrorMessage';

interface LoadingPlaceholderProps {
  error: unknown;
  onRetry: () => unknown;
  cardCount?: number;
}

/** A skeleton while the first fetch runs, and the cause once it has failed. */
export function LoadingPlaceholder({
  error,
  onRetry,
  cardCount,
}: LoadingPlaceholderProps): ReactElement {
  return error ? (
    <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
  ) : (
    <Skeleton cardCount={cardCount} />
  );
}
