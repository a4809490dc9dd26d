import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { createConsoleQueryFilter } from './consoleQueries';
import { usePracticeId } from './usePracticeId';

/** A mutation that reloads the console's data, and succeeds once the screens show the change. */
export function useConsoleMutation<Result, Variables = void>(
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'onSettled'>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const practiceId = usePracticeId();
  return useMutation({
    ...options,
    onSettled: async (_result, error) => {
      const reload = queryClient.invalidateQueries(createConsoleQueryFilter(practiceId));
      if (error === null) {
        await reload;
      }
    },
  });
}
