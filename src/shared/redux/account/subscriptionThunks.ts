import { hasErrorCode } from '../../../services/api/ApiError';
import {
  addSubscription,
  listSubscriptions,
  removeSubscription,
} from '../../../services/api/generated/api';
import { fetchAllPages } from '../../../services/api/pagination';
import { createTaskQueue } from '../../domain/createTaskQueue';
import { selectDiaryStatus } from '../diary/selectors';
import { selectSavedPracticeIds } from '../practices/selectors';
import type { AppThunk } from '../store';
import { newsChoiceRemoved, newsChoiceSet, selectUser } from './accountSlice';

// Saving and removing a practice in quick succession must reach the server in that order.
const enqueueSync = createTaskQueue();

export function setSubscription(practiceId: string, isEnabled: boolean): AppThunk<Promise<void>> {
  return async dispatch => {
    await (isEnabled ? addSubscription(practiceId) : removeSubscription(practiceId));
    dispatch(newsChoiceSet({ practiceId, isEnabled }));
  };
}

/** Includes the subscriptions of earlier sessions and other devices, which alert this one too. */
export function removeAllSubscriptions(): AppThunk<Promise<void>> {
  return async dispatch => {
    for (const { practiceId } of await fetchAllPages(listSubscriptions)) {
      await dispatch(setSubscription(practiceId, false));
    }
  };
}

function applyNewsConsent(practiceId: string, hasConsent: boolean): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      if (hasConsent) {
        await addSubscription(practiceId);
      }
      dispatch(newsChoiceSet({ practiceId, isEnabled: hasConsent }));
    } catch (error) {
      if (!hasErrorCode(error, 'practice_not_found')) {
        throw error;
      }
      dispatch(newsChoiceSet({ practiceId, isEnabled: false }));
    }
  };
}

/**
 * Subscribes newly saved practices, given consent, and unsubscribes removed ones. It sends single
 * changes, so the subscriptions that the account made on another device stay as they are.
 */
export function syncSubscriptions(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    enqueueSync(async () => {
      const state = getState();
      if (selectUser(state) === null || selectDiaryStatus(state) !== 'ready') {
        return;
      }
      const { hasNewsConsent, newsChoices } = state.account;
      const savedIds = selectSavedPracticeIds(state);
      for (const practiceId of Object.keys(newsChoices).filter(id => !savedIds.includes(id))) {
        if (newsChoices[practiceId]) {
          await removeSubscription(practiceId);
        }
        dispatch(newsChoiceRemoved(practiceId));
      }
      if (hasNewsConsent !== null) {
        for (const practiceId of savedIds.filter(id => !(id in newsChoices))) {
          await dispatch(applyNewsConsent(practiceId, hasNewsConsent));
        }
      }
    });
}
