import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Footnote } from '../../components/common/Footnote';
import { FormTextField } from '../../components/common/FormTextField';
import { Screen } from '../../components/common/Screen';
import { showErrorToast } from '../../components/common/toast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../routes/rootStack';
import { TEXT_LIMITS } from '../../shared/domain/diary/fields';
import { providerInputSchema } from '../../shared/domain/diary/savedProvider';
import { updateRecord } from '../../shared/redux/diary/recordThunks';
import { selectRecord } from '../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';

const notesSchema = providerInputSchema.pick({ notes: true });

export function ProviderNotesScreen({ route }: ScreenProps<'ProviderNotes'>): ReactElement {
  const { providerId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const provider = useAppSelector(state => selectRecord(state, 'providers', providerId));
  const { control, formState, handleSubmit } = useZodForm(notesSchema, { notes: provider?.notes });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const saveNotes = handleSubmit(fields =>
    dispatch(updateRecord('providers', providerId, fields)).then(
      () => leaveScreen(),
      () => showErrorToast(t('records.saveFailed')),
    ),
  );

  return (
    <Screen
      title={t('providers.ownNotes.title')}
      footer={
        <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={saveNotes} />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="notes"
          label={t('providers.ownNotes.label', { name: provider?.name })}
          hint={t('providers.ownNotes.hint')}
          autoFocus
          multiline
          characterLimit={TEXT_LIMITS.paragraph}
        />
      </Card>
      <Footnote icon="lock-closed" text={t('providers.deviceOnly')} />
    </Screen>
  );
}
