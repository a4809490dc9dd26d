import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Footnote } from '../../components/common/Footnote';
import { FormTextField } from '../../components/common/FormTextField';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { usePractice } from '../../hooks/usePractice';
import type { ScreenProps } from '../../routes/rootStack';
import {
  getRequestContent,
  MAX_REQUEST_TEXT_LENGTH,
  REQUEST_TYPES,
} from '../../shared/domain/reception/request';
import { DisclosureCard } from './components/DisclosureCard';
import { MedicationField } from './components/MedicationField';
import { PatientFields } from './components/PatientFields';
import { PracticeHeading } from './components/PracticeHeading';
import { PracticePlaceholder } from './components/PracticePlaceholder';
import { ProfileField } from './components/ProfileField';
import { RequestAbsenceCard } from './components/RequestAbsenceCard';
import { SubmitButton } from './components/SubmitButton';
import { useRequestForm } from './hooks/useRequestForm';

export function NewRequestScreen(props: ScreenProps<'NewRequest'>): ReactElement {
  const { t } = useTranslation();
  const { practice, ...practiceStatus } = usePractice(props.route.params.practiceId);
  const { form, error, sendRequest } = useRequestForm(props);
  const input = form.watch();
  const isPrescription = input.type === 'prescription';

  if (practice === null) {
    return <PracticePlaceholder title={t('reception.request.title')} {...practiceStatus} />;
  }
  return (
    <FormProvider {...form}>
      <Screen
        title={t('reception.request.title')}
        footer={
          <SubmitButton
            label={t('reception.request.send')}
            icon="paper-plane"
            error={error}
            isFeatureEnabled={practice.features.requests}
            isLoading={form.formState.isSubmitting}
            onPress={sendRequest}
          />
        }
      >
        <RequestAbsenceCard
          practice={practice}
          onRequestCover={practiceId => props.navigation.setParams({ practiceId })}
        />
        <SegmentedControl
          label={t('reception.request.type')}
          container="screen"
          options={REQUEST_TYPES.map(type => ({
            value: type,
            label: t(`reception.types.${type}`),
          }))}
          value={input.type}
          onChange={type => {
            form.setValue('type', type);
            form.clearErrors(['text', 'typedMedication']);
          }}
        />
        <Card>
          <PracticeHeading practice={practice} />
          <ProfileField onChange={() => form.setValue('medications', [])} />
          {isPrescription && <MedicationField />}
          <FormTextField
            control={form.control}
            name="text"
            label={t('reception.request.message')}
            placeholder={t(`reception.request.placeholders.${input.type}`)}
            isOptional={isPrescription}
            characterLimit={MAX_REQUEST_TEXT_LENGTH}
            multiline
          />
        </Card>
        <Card>
          <PatientFields />
        </Card>
        <DisclosureCard content={getRequestContent(input)} />
        <Footnote text={t('reception.request.notForEmergencies')} />
      </Screen>
    </FormProvider>
  );
}
