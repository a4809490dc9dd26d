import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { FormDateTimeField } from '../../../components/common/FormDateTimeField';
import { Grid } from '../../../components/common/Grid';
import { Notice } from '../../../components/common/Notice';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import type { ScreenProps } from '../../../routes/rootStack';
import { getVitalUnit, type GlucoseUnit } from '../../../shared/domain/diary/vitalReading';
import { useAppSelector } from '../../../shared/redux/hooks';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { useRecordEditor } from '../hooks/useRecordEditor';
import { GlucoseUnitControl } from './GlucoseUnitControl';
import { convertReadingToFormValues, createReadingFormSchema } from './readingForm';
import { ReadingValueField } from './ReadingValueField';

export function ReadingFormScreen({ route }: ScreenProps<'ReadingForm'>): ReactElement {
  const { profileId, type, readingId } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const unit = useAppSelector(state => getVitalUnit(type, state.settings.glucoseUnit));
  const editor = useRecordEditor('readings', readingId);
  const form = useZodForm(
    createReadingFormSchema(now),
    editor.record
      ? convertReadingToFormValues(editor.record, formatter)
      : { type, unit, value1: '', value2: '', takenAt: now.toISOString() },
  );
  const { errors, isSubmitted } = form.formState;
  const valueErrors = new Set(
    [errors.value1, errors.value2].flatMap(error => error?.message ?? []),
  );

  function changeUnit(glucoseUnit: GlucoseUnit): void {
    form.setValue('unit', glucoseUnit, { shouldDirty: true });
    if (isSubmitted) {
      void form.trigger('value1');
    }
  }

  return (
    <RecordFormScreen
      title={t(readingId ? 'diary.vitals.edit' : `diary.vitals.add.${type}`)}
      profileId={profileId}
      editor={editor}
      form={form}
      onSave={input => editor.saveInput({ ...input, profileId })}
      deleteLabel={t('diary.vitals.delete')}
    >
      <Card>
        <Grid>
          <ReadingValueField
            name="value1"
            label={t(type === 'bp' ? 'diary.vitals.systolic' : `diary.vitals.types.${type}`)}
            autoFocus={readingId === undefined}
            returnKeyType={type === 'bp' ? 'next' : 'done'}
            onSubmitEditing={type === 'bp' ? () => form.setFocus('value2') : undefined}
          />
          {type === 'bp' && <ReadingValueField name="value2" label={t('diary.vitals.diastolic')} />}
        </Grid>
        {[...valueErrors].map(message => (
          <Notice key={message} tone="danger" message={message} />
        ))}
        {type === 'glucose' && (
          <GlucoseUnitControl value={form.watch('unit')} onChange={changeUnit} />
        )}
        <FormDateTimeField
          control={form.control}
          name="takenAt"
          label={t('diary.vitals.measured')}
        />
      </Card>
    </RecordFormScreen>
  );
}
