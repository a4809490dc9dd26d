import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/common/toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useNow } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import type { ReceptionParamList } from '../../../routes/ReceptionRoutes';
import type { ScreenProps } from '../../../routes/rootStack';
import { hasErrorCode } from '../../../services/api/ApiError';
import { createRequest, getListMyRequestsQueryKey } from '../../../services/api/generated/api';
import { createId } from '../../../shared/domain/createId';
import { getMedicationLabel } from '../../../shared/domain/diary/medication';
import { createPatientInput, findInitialProfile } from '../../../shared/domain/reception/patient';
import {
  createRequestSchema,
  getRequestContent,
  type RequestInput,
} from '../../../shared/domain/reception/request';
import { markRefillsRequested } from '../../../shared/redux/doses/refillThunks';
import { selectProfiles, selectRecords } from '../../../shared/redux/diary/selectors';
import { useAppStore } from '../../../shared/redux/hooks';
import { selectPractice } from '../../../shared/redux/practices/selectors';
import type { RootState } from '../../../shared/redux/rootReducer';
import { useSubmission } from './useSubmission';

interface RequestForm {
  form: UseFormReturn<RequestInput, unknown, RequestInput>;
  error: unknown;
  sendRequest(): Promise<void>;
}

function createInitialInput(
  state: RootState,
  { practiceId, type, profileId, medicationIds = [] }: ReceptionParamList['NewRequest'],
): RequestInput {
  const isDoctor = selectPractice(state, practiceId)?.kind === 'doctor';
  return {
    ...createPatientInput(findInitialProfile(selectProfiles(state), profileId)),
    type: type ?? (isDoctor ? 'prescription' : 'appointment'),
    medications: selectRecords(state, 'medications')
      .filter(({ id }) => medicationIds.includes(id))
      .map(getMedicationLabel),
    typedMedication: '',
    text: '',
  };
}

export function useRequestForm({ route, navigation }: ScreenProps<'NewRequest'>): RequestForm {
  const { t } = useTranslation();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const [initialInput] = useState(() => createInitialInput(store.getState(), route.params));
  const form = useZodForm(createRequestSchema(useNow()), initialInput);
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const { error, runSubmission } = useSubmission({ hasHealthData: true });
  // Every attempt uses the same id, so that a repeat after a timeout creates no second request.
  const requestIdRef = useRef(createId());

  async function postRequest(input: RequestInput): Promise<void> {
    const { practiceId } = route.params;
    try {
      await createRequest({ id: requestIdRef.current, practiceId, ...getRequestContent(input) });
    } catch (failure) {
      // The user is told that an earlier version arrived, and may then send this one too.
      if (hasErrorCode(failure, 'id_conflict')) {
        requestIdRef.current = createId();
      }
      throw failure;
    }
    if (input.type === 'prescription' && input.profileId) {
      store
        .dispatch(markRefillsRequested(requestIdRef.current, input.profileId, input.medications))
        .catch(() => console.warn('The request was sent, but refillRequestedAt was not saved'));
    }
    queryClient.removeQueries({ queryKey: getListMyRequestsQueryKey(), type: 'inactive' });
    void queryClient.invalidateQueries({ queryKey: getListMyRequestsQueryKey() });
    showToast(t('reception.request.sent'));
    if (navigation.isFocused()) {
      leaveScreen(() => navigation.replace('MyRequests'));
    }
  }

  return {
    form,
    error,
    sendRequest: form.handleSubmit(input => runSubmission(() => postRequest(input))),
  };
}
