import { getAuthorizationHeaders, setApiSession } from '../../../services/api/apiClient';
import * as api from '../../../services/api/generated/api';
import type { SessionResponse } from '../../../services/api/generated/api.schemas';
import type { AppThunk } from '../store';
import { selectUser, sessionExpired, signedIn, signedOut, userUpdated } from './accountSlice';

function activateToken(token: string): AppThunk {
  return dispatch => setApiSession({ token, onRejected: () => void dispatch(expireSession()) });
}

/** Never rejects: a token that stays in the keychain is not read without a signed-in user. */
function discardToken(
  action: ReturnType<typeof signedOut | typeof sessionExpired>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, flushPersistedSlices }) => {
    setApiSession(null);
    dispatch(action);
    await Promise.allSettled([services.tokenStore.clearToken(), flushPersistedSlices()]);
  };
}

/** Runs once, when the store is created. An unreadable keychain counts as an expired session. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    setApiSession(null);
    if (selectUser(getState()) === null) {
      return;
    }
    const token = await services.tokenStore.getToken().catch(() => null);
    if (token === null) {
      dispatch(sessionExpired());
    } else {
      dispatch(activateToken(token));
    }
  };
}

export function startSession({ token, user }: SessionResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.tokenStore.setToken(token);
    dispatch(activateToken(token));
    dispatch(signedIn(user));
  };
}

/** For a session that the server has ended. */
export function expireSession(): AppThunk<Promise<void>> {
  return discardToken(sessionExpired());
}

/** Forgets the account and its displayed alerts on this device, without calling the server. */
export function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { shownAlertIds } = getState().account;
    await Promise.allSettled([
      dispatch(discardToken(signedOut())),
      services.notifications.dismiss(shownAlertIds),
    ]);
  };
}

/** Signs out on the device first, so that it also works offline and never waits for the server. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    const headers = getAuthorizationHeaders();
    await dispatch(clearSession());
    // A session that the server cannot be told about expires when it has been idle.
    await Promise.allSettled([api.signOut({ headers })]);
  };
}

/** Picks up a changed role or practice. */
export function refreshUser(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(userUpdated(await api.getMe()));
  };
}
