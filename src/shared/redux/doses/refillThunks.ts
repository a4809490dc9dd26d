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

/** After a declined or withdrawn request, the refill warnings offer a new one. */
export function applyRequestStatus(request: RequestResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (request.status !== 'declined' && request.status !== 'withdrawn') {
      return;
    }
    for (const { id, refillRequestId } of selectRecords(getState(), 'medications')) {
      if (refillRequestId === request.id) {
        await dispatch(updateRecord('medications', id, NO_REFILL_REQUEST));
      }
    }
  };
}

/** Applies the status changes that the app has missed, for the requests that a warning shows. */
export function reconcileRefillRequests(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const requestIds = selectRefills(getState(), getLocalDate(services.clock.getNow()))
      .filter(({ requestDate }) => requestDate !== null)
      .flatMap(({ medication }) => medication.refillRequestId ?? []);
    await Promise.all(
      [...new Set(requestIds)].map(async id => dispatch(applyRequestStatus(await getRequest(id)))),
    );
  };
}
