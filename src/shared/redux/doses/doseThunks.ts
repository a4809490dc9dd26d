import type { DoseEntry, DoseStatus } from '../../domain/doses/doseHistory';
import { changeDiary } from '../diary/recordThunks';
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
