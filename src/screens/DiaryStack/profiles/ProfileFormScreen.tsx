import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { FormDateField } from '../../../components/common/FormDateField';
import { FormSelectField } from '../../../components/common/FormSelectField';
import { FormTextField } from '../../../components/common/FormTextField';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useNow } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import type { ScreenProps } from '../../../routes/rootStack';
import type { RecordInput } from '../../../shared/domain/diary/collections';
import { BLOOD_TYPES, createProfileInputSchema } from '../../../shared/domain/diary/profile';
import { switchProfile } from '../../../shared/redux/diary/profileSelectionSlice';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { useRecordEditor } from '../hooks/useRecordEditor';

const NEW_PROFILE = { name: '', birthDate: null, bloodType: null, allergies: '', conditions: '' };

export function ProfileFormScreen({ route }: ScreenProps<'ProfileForm'>): ReactElement {
  const profileId = route.params?.profileId;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editor = useRecordEditor('profiles', profileId);
  const form = useZodForm(createProfileInputSchema(useNow()), editor.record ?? NEW_PROFILE);
  const { control } = form;

  async function saveProfile(input: RecordInput<'profiles'>): Promise<void> {
    const savedId = await editor.saveInput(input);
    if (profileId === undefined) {
      dispatch(switchProfile(savedId));
    }
  }

  return (
    <RecordFormScreen
      title={t(profileId ? 'diary.profile.edit' : 'diary.profile.add')}
      editor={editor}
      form={form}
      onSave={saveProfile}
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('diary.profile.name')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormDateField
          control={control}
          name="birthDate"
          label={t('diary.profile.birthDate')}
          isOptional
        />
      </Card>
      <SectionHeader title={t('diary.profile.forEmergencyCard')} />
      <Card>
        <FormSelectField
          control={control}
          name="bloodType"
          label={t('diary.profile.bloodType')}
          isOptional
          options={[
            { value: null, label: t('diary.profile.bloodTypeUnknown') },
            ...BLOOD_TYPES.map(bloodType => ({ value: bloodType, label: bloodType })),
          ]}
        />
        <FormTextField
          control={control}
          name="allergies"
          label={t('diary.profile.allergies')}
          placeholder={t('diary.profile.allergiesExample')}
          isOptional
          multiline
        />
        <FormTextField
          control={control}
          name="conditions"
          label={t('diary.profile.conditions')}
          placeholder={t('diary.profile.conditionsExample')}
          isOptional
          multiline
        />
      </Card>
    </RecordFormScreen>
  );
}
