import type { QueryClient } from '@tanstack/react-query';
import { getGetRequestQueryKey, getListMyRequestsQueryKey } from './generated/api';

/** Refetches one request and the account's lists of requests. */
export async function invalidateRequest(client: QueryClient, requestId: string): Promise<void> {
  await Promise.all([
    client.invalidateQueries({ queryKey: getListMyRequestsQueryKey() }),
    client.invalidateQueries({ queryKey: getGetRequestQueryKey(requestId) }),
  ]);
}
