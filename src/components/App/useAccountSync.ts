import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAutoRefresh } from '../../hooks/useAutoRefresh';
import { useServerEvent } from '../../hooks/useServerEvent';
import { useUser } from '../../hooks/useUser';
import {
  getListMyBookingsQueryKey,
  getListMyInvitationsQueryKey,
  getListSubscriptionsQueryKey,
} from '../../services/api/generated/api';
import { invalidateRequest } from '../../services/api/invalidateRequest';
import { useDevice } from '../../services/device/DeviceContext';
import { showAlert } from '../../shared/redux/account/alertThunks';
import { expireSession, refreshUser } from '../../shared/redux/account/sessionThunks';
import { syncSubscriptions } from '../../shared/redux/account/subscriptionThunks';
import { syncAccount } from '../../shared/redux/account/syncAccount';
import { applyBooking } from '../../shared/redux/bookings/bookingThunks';
import { applyRequestStatus } from '../../shared/redux/doses/refillThunks';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectSavedPracticeIds } from '../../shared/redux/practices/selectors';
import type { AppThunk } from '../../shared/redux/store';

/** Applies the account's socket events, and syncs at start, on foreground and on connect. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const { pushGateway } = useDevice();
  const isSignedIn = useUser() !== null;
  const accountId = useAppSelector(state => state.account.user?.id);
  const hasNewsConsent = useAppSelector(state => state.account.hasNewsConsent);
  const savedPracticeIds = useAppSelector(selectSavedPracticeIds, shallowEqual);

  // A step that fails is repeated by the next `syncAccount`, so it is not reported.
  const runStep = useCallback(
    async (step: AppThunk<Promise<void>>, changedQueryKey?: QueryKey) => {
      await Promise.allSettled([dispatch(step)]);
      if (changedQueryKey) {
        await queryClient.invalidateQueries({ queryKey: changedQueryKey });
      }
    },
    [dispatch, queryClient],
  );

  const runSync = useCallback(() => isSignedIn && dispatch(syncAccount()), [dispatch, isSignedIn]);
  useAutoRefresh(runSync);
  useServerEvent('connect', runSync);

  useEffect(() => {
    void runStep(syncSubscriptions(), getListSubscriptionsQueryKey());
  }, [runStep, savedPracticeIds, hasNewsConsent]);

  useEffect(
    () => pushGateway.subscribeToAlerts(alert => void runStep(showAlert(alert))),
    [pushGateway, runStep],
  );

  // The cleanup drops the cached data of an account when it signs out or another one signs in.
  useEffect(() => {
    if (accountId !== undefined) {
      return () => {
        queryClient.getMutationCache().clear();
        void queryClient.resetQueries();
      };
    }
  }, [accountId, queryClient]);

  useServerEvent('session:end', () => runStep(expireSession()));
  useServerEvent('account:update', () => runStep(refreshUser(), getListMyInvitationsQueryKey()));
  useServerEvent('booking:update', booking =>
    runStep(applyBooking(booking), getListMyBookingsQueryKey()),
  );
  useServerEvent('request:status', request =>
    Promise.all([runStep(applyRequestStatus(request)), invalidateRequest(queryClient, request.id)]),
  );
}
