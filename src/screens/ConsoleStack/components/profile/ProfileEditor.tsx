import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/common/Card';
import { FormSelectField } from '../../../../components/common/FormSelectField';
import { FormSwitchRow } from '../../../../components/common/FormSwitchRow';
import { FormTextField } from '../../../../components/common/FormTextField';
import { ListCard } from '../../../../components/common/ListCard';
import { Screen } from '../../../../components/common/Screen';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { createKindOptions } from '../../../../components/Providers/providerOptions';
import { updatePractice } from '../../../../services/api/generated/api';
import type { PracticeProfile } from '../../../../services/api/generated/api.schemas';
import {
  getProfileValues,
  MAX_PROFILE_TEXT_LENGTH,
  PRACTICE_FEATURES,
  practiceProfileSchema,
} from '../../../../shared/domain/console/profileSchema';
import { useProfileForm } from '../../hooks/useProfileForm';
import { ConflictSheet } from '../ConflictSheet';
import { VersionedFormFooter } from '../VersionedFormFooter';
import { AddressCard } from './AddressCard';
import { PositionCard } from './PositionCard';
import { ProfileChanges } from './ProfileChanges';
import { SpecialtyField } from './SpecialtyField';

export function ProfileEditor({ profile }: { profile: PracticeProfile }): ReactElement {
  const { t } = useTranslation();
  const editor = useProfileForm({
    profile,
    versionField: 'profileVersion',
    schema: practiceProfileSchema,
    getValues: getProfileValues,
    save: update => updatePractice(profile.id, update),
  });
  const { control } = editor.form;
  return (
    <Screen title={t('console.profile.title')} footer={<VersionedFormFooter editor={editor} />}>
      <Card>
        <FormTextField control={control} name="name" label={t('console.profile.fields.name')} />
        <FormSelectField
          control={control}
          name="kind"
          label={t('console.profile.fields.kind')}
          options={createKindOptions(t)}
        />
        <SpecialtyField control={control} />
      </Card>

      <SectionHeader title={t('console.profile.sections.features')} />
      <ListCard>
        {PRACTICE_FEATURES.map(feature => (
          <FormSwitchRow
            key={feature}
            control={control}
            name={feature}
            label={t(`console.profile.fields.${feature}`)}
            description={t(`console.profile.featureHints.${feature}`)}
          />
        ))}
      </ListCard>

      <SectionHeader title={t('console.profile.sections.contact')} />
      <Card>
        <FormTextField
          control={control}
          name="phone"
          label={t('console.profile.fields.phone')}
          isOptional
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="onCallPhone"
          label={t('console.profile.fields.onCallPhone')}
          hint={t('console.profile.onCallHint')}
          isOptional
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="email"
          label={t('console.profile.fields.email')}
          isOptional
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>

      <SectionHeader title={t('console.profile.sections.address')} />
      <AddressCard control={control} />
      <PositionCard form={editor.form} />

      <SectionHeader title={t('console.profile.sections.about')} />
      <Card>
        {(['services', 'notes'] as const).map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`console.profile.fields.${name}`)}
            placeholder={t(`console.profile.placeholders.${name}`)}
            isOptional
            multiline
            characterLimit={MAX_PROFILE_TEXT_LENGTH}
          />
        ))}
      </Card>
      <ConflictSheet
        editor={editor}
        renderChanges={conflict => <ProfileChanges conflict={conflict} />}
      />
    </Screen>
  );
}
