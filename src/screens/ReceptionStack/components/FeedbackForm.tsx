import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Footnote } from '../../../components/common/Footnote';
import { FormTextField } from '../../../components/common/FormTextField';
import { Screen } from '../../../components/common/Screen';
import { Text } from '../../../components/common/Text';
import { showToast } from '../../../components/common/toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useZodForm } from '../../../hooks/useZodForm';
import { createFeedback } from '../../../services/api/generated/api';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';
import { feedbackSchema, MAX_FEEDBACK_LENGTH } from '../../../shared/domain/reception/feedback';
import { useSubmission } from '../hooks/useSubmission';
import { StarInput } from './StarInput';
import { SubmitButton } from './SubmitButton';

interface FeedbackFormProps {
  title: string;
  question: string;
  privacyNote: string;
  /** Absent for feedback on the app. */
  practice?: PracticeDetail;
}

export function FeedbackForm({
  title,
  question,
  privacyNote,
  practice,
}: FeedbackFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useZodForm(feedbackSchema, { stars: 0, text: '' });
  const stars = useController({ control, name: 'stars' });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const { error, runSubmission } = useSubmission({ hasHealthData: false });

  const sendFeedback = handleSubmit(input =>
    runSubmission(async () => {
      await createFeedback({ ...input, practiceId: practice?.id });
      showToast(t('reception.feedback.sent'));
      if (navigation.isFocused()) {
        leaveScreen();
      }
    }),
  );

  return (
    <Screen
      title={title}
      hasBand
      footer={
        <SubmitButton
          label={t('reception.feedback.send')}
          icon="paper-plane"
          error={error}
          isFeatureEnabled={practice?.features.feedback ?? true}
          isLoading={formState.isSubmitting}
          onPress={sendFeedback}
        />
      }
    >
      <Card>
        <Text role="heading" variant="screenTitle" align="center">
          {question}
        </Text>
        <StarInput
          value={stars.field.value}
          error={stars.fieldState.error?.message}
          onChange={stars.field.onChange}
        />
        <FormTextField
          control={control}
          name="text"
          label={t('reception.feedback.text')}
          placeholder={t('reception.feedback.placeholder')}
          characterLimit={MAX_FEEDBACK_LENGTH}
          isOptional
          multiline
        />
      </Card>
      <Footnote text={privacyNote} />
    </Screen>
  );
}
