import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Column } from '../../../../components/common/Column';
import { Field } from '../../../../components/common/Field';
import { FormTextField } from '../../../../components/common/FormTextField';
import { OptionRow } from '../../../../components/common/OptionRow';
import { Screen } from '../../../../components/common/Screen';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { useZodForm } from '../../../../hooks/useZodForm';
import { updateRequest } from '../../../../services/api/generated/api';
import type {
  RequestResponse,
  RequestUpdate,
} from '../../../../services/api/generated/api.schemas';
import { CONTENT_LIMITS, replySchema } from '../../../../shared/domain/console/contentSchemas';
import { useConsoleMutation } from '../../hooks/useConsoleMutation';
import { useLeaveWithToast } from '../../hooks/useLeaveWithToast';
import { SubmitFooter } from '../SubmitFooter';
import { applyPreset, listReplyPresets } from './replyPresets';
import { RequestDetails } from './RequestDetails';
import { StatusConflictNotice } from './StatusConflictNotice';

const DECISIONS = ['accepted', 'declined'] as const;

export function RequestEditor({ request }: { request: RequestResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useZodForm(replySchema, { reply: '' });
  const reply = useWatch({ control: form.control, name: 'reply' }) ?? '';
  const [decision, setDecision] = useState<(typeof DECISIONS)[number]>('accepted');
  // The form keeps to the status that the user saw, so a live change cannot swap its button.
  const [seenStatus, setSeenStatus] = useState(request.status);
  const targetStatus = seenStatus === 'sent' ? decision : 'done';
  const presets = listReplyPresets(request.type, targetStatus, t);
  const leaveWithToast = useLeaveWithToast(reply !== '' && !presets.includes(reply));
  const mutation = useConsoleMutation({
    mutationFn: (update: RequestUpdate) => updateRequest(request.id, update),
  });
  const isOpen = seenStatus === 'sent' || seenStatus === 'accepted';
  const hasConflict = request.status !== seenStatus && !mutation.isPending && !mutation.isSuccess;

  function changeDecision(nextDecision: typeof decision): void {
    if (presets.includes(reply)) {
      form.setValue('reply', '');
    }
    setDecision(nextDecision);
  }

  function continueWithCurrentStatus(): void {
    mutation.reset();
    setSeenStatus(request.status);
  }

  const submitForm = form.handleSubmit(values =>
    mutation.mutate(
      { ...values, status: targetStatus },
      { onSuccess: () => leaveWithToast(t(`console.request.sent.${targetStatus}`)) },
    ),
  );

  const footer = hasConflict ? (
    <Button label={t('common.close')} variant="outline" onPress={navigation.goBack} />
  ) : (
    <SubmitFooter
      label={t(`console.request.submit.${targetStatus}`)}
      variant={targetStatus === 'declined' ? 'danger' : 'primary'}
      mutation={mutation}
      onPress={submitForm}
    />
  );

  return (
    <Screen title={t('console.request.title')} footer={isOpen && footer}>
      <RequestDetails request={request} />
      {hasConflict && (
        <StatusConflictNotice
          status={request.status}
          unsentReply={reply}
          onContinue={continueWithCurrentStatus}
        />
      )}
      {isOpen && !hasConflict && (
        <Card>
          {seenStatus === 'sent' && (
            <SegmentedControl
              label={t('console.request.decision')}
              options={DECISIONS.map(value => ({
                value,
                label: t(`console.request.decisions.${value}`),
              }))}
              value={decision}
              onChange={changeDecision}
            />
          )}
          <Field label={t('console.request.presetsLabel')}>
            <Column role="radiogroup" aria-label={t('console.request.presetsLabel')}>
              {presets.map(preset => (
                <OptionRow
                  key={preset}
                  role="radio"
                  label={preset}
                  isChecked={reply.startsWith(preset)}
                  onPress={() => form.setValue('reply', applyPreset(reply, preset, presets))}
                />
              ))}
            </Column>
          </Field>
          <FormTextField
            control={form.control}
            name="reply"
            label={t('console.request.reply')}
            isOptional
            multiline
            characterLimit={CONTENT_LIMITS.reply}
          />
        </Card>
      )}
    </Screen>
  );
}
