import type { z } from 'zod';
import { providerInputSchema } from '../../domain/diary/savedProvider';
import {
  copyContactDetails,
  isSameContact,
  type DirectoryEntry,
} from '../../domain/practice/provider';
import { saveRecord, saveRecords, updateRecord } from '../diary/recordThunks';
import {
  selectNextSortOrder,
  selectProviderByPracticeId,
  selectProviders,
} from '../diary/selectors';
import type { AppThunk } from '../store';
import { refreshPractice } from './refreshPractice';
import { selectPractice } from './selectors';

export function saveManualProvider(
  providerId: string | undefined,
  input: z.output<typeof providerInputSchema>,
): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    providerId === undefined
      ? dispatch(saveRecord('providers', { ...input, sortOrder: selectNextSortOrder(getState()) }))
      : dispatch(updateRecord('providers', providerId, input));
}

export function savePractice(practice: DirectoryEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectProviderByPracticeId(getState(), practice.id)) {
      return;
    }
    await dispatch(
      saveRecord('providers', {
        ...copyContactDetails(practice),
        // With the practice's id, a double tap saves one record, and the diary records of a
        // removed practice refer to it again when it is saved anew.
        id: practice.id,
        practiceId: practice.id,
        sortOrder: selectNextSortOrder(getState()),
      }),
    );
  };
}

/** Keeps the provider's id, and with it the user's notes and diary records. */
export function linkProvider(
  providerId: string,
  practice: DirectoryEntry,
): AppThunk<Promise<void>> {
  const fields = { ...copyContactDetails(practice), practiceId: practice.id, hours: [] };
  return updateRecord('providers', providerId, fields);
}

export function reorderProviders(orderedIds: readonly string[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const providers = selectProviders(getState()).map(provider => ({
      ...provider,
      sortOrder: orderedIds.indexOf(provider.id),
    }));
    return dispatch(saveRecords('providers', providers));
  };
}

/** The diary and the backup show the saved copy, so it follows the directory. */
function updateSavedCopy(practiceId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const practice = selectPractice(getState(), practiceId);
    const saved = selectProviderByPracticeId(getState(), practiceId);
    if (practice && saved && !isSameContact(saved, practice)) {
      await dispatch(updateRecord('providers', saved.id, copyContactDetails(practice)));
    }
  };
}

/** Never rejects: a copy that cannot be written is tried again at the next refresh. */
export function refreshSavedPractices(practiceIds: readonly string[]): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.allSettled(
      practiceIds.map(async practiceId => {
        await dispatch(refreshPractice(practiceId));
        await dispatch(updateSavedCopy(practiceId));
      }),
    );
  };
}
