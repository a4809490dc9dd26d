import { hasErrorCode } from '../services/api/ApiError';
import { useRequireSignIn } from './useRequireSignIn';

type RunSignedIn = (action: () => Promise<unknown>) => Promise<boolean>;

/**
 * Returns a function that runs `action` after sign-in, and again after a 401 and a new sign-in.
 * It resolves to false if the user leaves sign-in, and rejects with any other error of `action`.
 */
export function useRunSignedIn(): RunSignedIn {
  const requireSignIn = useRequireSignIn();

  return async function runSignedIn(action) {
    if (!(await requireSignIn())) {
      return false;
    }
    try {
      await action();
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      return runSignedIn(action);
    }
  };
}
