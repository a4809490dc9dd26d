import type { Query } from '@tanstack/react-query';

/** Matches what the console has loaded. A query key starts with the path of its route. */
export function createConsoleQueryFilter(practiceId: string): {
  predicate: (query: Query) => boolean;
} {
  const pathPrefixes = [`/practices/${practiceId}`, '/requests/'];
  return {
    predicate: ({ queryKey }) =>
      pathPrefixes.some(prefix => String(queryKey[0]).startsWith(prefix)),
  };
}

/** The part of a query's result that the loading and error states need. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}
