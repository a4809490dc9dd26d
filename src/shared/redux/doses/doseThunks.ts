import { getMedicationLabel } from '../../domain/diary/medication';
import type { DoseEntry, DoseStatus } from '../../domain/doses/doseHistory';
import { changeDiary } from '../diary/recordThunks';
import { selectProfileRecords } from '../diary/selectors';
import type { AppThunk } from '../store';

export function markDoses(
  doses: readonly Omit<DoseEntry, 'status'>[],
  status: DoseStatus,
): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { services }) => {
    if (status === 'unmarked') {
      return dispatch(changeDiary({ delete: { doses: doses.map(dose => dose.id) } }));
    }
    const recordedAt = services.clock.getNow().toISOString();
    const marks = doses.map(({ id, medication, date, time }) => ({
      id,
      profileId: medication.profileId,
      medicationId: medication.id,
      date,
      time,
      status,
      recordedAt,
    }));
    return dispatch(changeDiary({ save: { doses: marks } }));
  };
}

/** `labels` are the medications that a sent prescription request named. */
export function markRefillsRequested(
  profileId: string,
  labels: string[],
): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { services }) => {
    const refillRequestedAt = services.clock.getNow().toISOString();
    const medications = selectProfileRecords(getState(), 'medications', profileId)
      .filter(medication => labels.includes(getMedicationLabel(medication)))
      .map(medication => ({ ...medication, refillRequestedAt }));
    return dispatch(changeDiary({ save: { medications } }));
  };
}
