import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet } from '../../../../components/common/BottomSheet';
import { FormTextField } from '../../../../components/common/FormTextField';
import { Text } from '../../../../components/common/Text';
import { showErrorToast, showToast } from '../../../../components/common/toast';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useZodForm } from '../../../../hooks/useZodForm';
import { inviteColleague } from '../../../../services/api/generated/api';
import { useConsoleMutation } from '../../hooks/useConsoleMutation';
import { usePracticeId } from '../../hooks/usePracticeId';
import { SubmitFooter } from '../SubmitFooter';

const invitationSchema = z.object({ email: z.string().trim().pipe(z.email()) });

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const practiceId = usePracticeId();
  const form = useZodForm(invitationSchema, { email: '' });
  const mutation = useConsoleMutation({
    mutationFn: (email: string) => inviteColleague(practiceId, { email, language }),
    onSuccess: ({ isMailDelivered }) =>
      isMailDelivered
        ? showToast(t('console.team.invited'))
        : showErrorToast(t('console.team.mailFailed')),
  });
  const submitForm = form.handleSubmit(({ email }) =>
    mutation.mutate(email, { onSuccess: onClose }),
  );
  return (
    <BottomSheet title={t('console.team.invite')} onClose={onClose}>
      <Text color="textMuted">{t('console.team.inviteMessage')}</Text>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => !mutation.isPending && submitForm()}
      />
      <SubmitFooter label={t('console.team.send')} mutation={mutation} onPress={submitForm} />
    </BottomSheet>
  );
}
