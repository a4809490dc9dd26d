import { hasErrorCode } from '../../../services/api/ApiError';
import { getRequest } from '../../../services/api/generated/api';
import type { RequestResponse } from '../../../services/api/generated/api.schemas';
import { getLocalDate } from '../../domain/calendarDate';
import { getMedicationLabel } from '../../domain/diary/medication';
import { NO_REFILL_REQUEST } from '../../domain/doses/refill';
import { changeDiary, updateRecord } from '../diary/recordThunks';
import { selectProfileRecords, selectRecords } from '../diary/selectors';
import type { AppThunk } from '../store';
import { selectRefills } from './selectors';

/** `labels` are the medications that the sent prescription request named. */
export function markRefillsRequested(
  refillRequestId: string,
  profileId: string,
  labels: string[],
): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { services }) => {
    const refillRequestedAt = services.clock.getNow().toISOString();
    const medications = selectProfileRecords(getState(), 'medications', profileId)
      .filter(medication => labels.includes(getMedicationLabel(medication)))
      .map(medication => ({ ...medication, refillRequestId, refillRequestedAt }));
    return dispatch(changeDiary({ save: { medications } }));
  };
}

/** Makes the refill warnings offer a new request. */
function clearRefillRequest(requestId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { id, refillRequestId } of selectRecords(getState(), 'medications')) {
      if (refillRequestId === requestId) {
        await dispatch(updateRecord('medications', id, NO_REFILL_REQUEST));
      }
    }
  };
}

export function applyRequestStatus({ id, status }: RequestResponse): AppThunk<Promise<void>> {
  return async dispatch => {
    if (status === 'declined' || status === 'withdrawn') {
      await dispatch(clearRefillRequest(id));
    }
  };
}

function reconcileRefillRequest(requestId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(applyRequestStatus(await getRequest(requestId)));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
      // The request was deleted with its practice or its account.
      await dispatch(clearRefillRequest(requestId));
    }
  };
}

/** Applies the status changes that the app has missed, for the requests that a warning shows. */
export function reconcileRefillRequests(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const requestIds = selectRefills(getState(), getLocalDate(services.clock.getNow()))
      .filter(({ requestDate }) => requestDate !== null)
      .flatMap(({ medication }) => medication.refillRequestId ?? []);
    await Promise.all([...new Set(requestIds)].map(id => dispatch(reconcileRefillRequest(id))));
  };
}
