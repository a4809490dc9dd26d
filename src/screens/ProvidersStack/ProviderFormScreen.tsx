import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Footnote } from '../../components/common/Footnote';
import { FormSelectField } from '../../components/common/FormSelectField';
import { FormTextField } from '../../components/common/FormTextField';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { showErrorToast, showToast } from '../../components/common/toast';
import { createKindOptions } from '../../components/Providers/providerOptions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../routes/rootStack';
import { TEXT_LIMITS } from '../../shared/domain/diary/fields';
import { joinOvernightRows } from '../../shared/domain/practice/weeklyHours';
import { selectRecord } from '../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { saveManualProvider } from '../../shared/redux/practices/providerThunks';
import { ContactFields } from './components/ContactFields';
import { HoursFields } from './components/HoursFields';
import { providerFormSchema, type ProviderFormOutput } from './providerFormSchema';

const EMPTY_PROVIDER = {
  kind: 'doctor',
  specialty: '',
  phone: '',
  email: '',
  street: '',
  postalCode: '',
  town: '',
  state: null,
  notes: '',
} as const;

export function ProviderFormScreen({
  navigation,
  route,
}: ScreenProps<'ProviderForm'>): ReactElement {
  const { providerId, name = '' } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const provider = useAppSelector(state => selectRecord(state, 'providers', providerId));
  const { control, formState, handleSubmit } = useZodForm(providerFormSchema, {
    ...(provider ?? { ...EMPTY_PROVIDER, name }),
    hours: joinOvernightRows(provider?.hours ?? []),
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  async function saveProvider(input: ProviderFormOutput): Promise<void> {
    try {
      await dispatch(saveManualProvider(providerId, input));
      showToast(t('common.saved'));
      leaveScreen(provider ? navigation.goBack : navigation.popToTop);
    } catch {
      showErrorToast(t('records.saveFailed'));
    }
  }

  // The hours editor cannot take focus, so its errors may be out of view.
  const submitForm = handleSubmit(saveProvider, ({ hours }) => {
    if (hours) {
      showErrorToast(t('providers.hoursEditor.invalid'));
    }
  });

  return (
    <Screen
      title={t(provider ? 'providers.form.editTitle' : 'providers.form.title')}
      footer={
        <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('providers.form.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormSelectField
          control={control}
          name="kind"
          label={t('providers.form.kind')}
          options={createKindOptions(t)}
        />
        <FormTextField
          control={control}
          name="specialty"
          label={t('providers.form.specialty')}
          isOptional
        />
      </Card>
      <SectionHeader title={t('providers.contact.title')} />
      <ContactFields control={control} />
      <SectionHeader title={t('providers.hours.title')} />
      <HoursFields control={control} />
      <Card>
        <FormTextField
          control={control}
          name="notes"
          label={t('providers.form.notes')}
          isOptional
          multiline
          characterLimit={TEXT_LIMITS.paragraph}
        />
      </Card>
      <Footnote icon="lock-closed" text={t('providers.deviceOnly')} />
    </Screen>
  );
}
