import type { UserResponse } from '../services/api/generated/api.schemas';
import { selectUser } from '../shared/redux/account/accountSlice';
import { useAppSelector } from '../shared/redux/hooks';

/** Returns null when nobody is signed in or the session has expired. */
export function useUser(): UserResponse | null {
  return useAppSelector(selectUser);
}
