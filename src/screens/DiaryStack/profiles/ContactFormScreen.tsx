import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { FormTextField } from '../../../components/common/FormTextField';
import { useZodForm } from '../../../hooks/useZodForm';
import type { ScreenProps } from '../../../routes/rootStack';
import { contactInputSchema } from '../../../shared/domain/diary/profile';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { useRecordEditor } from '../hooks/useRecordEditor';

const NEW_CONTACT = { name: '', relation: '', phone: '' };

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>): ReactElement {
  const { profileId, contactId } = route.params;
  const { t } = useTranslation();
  const editor = useRecordEditor('contacts', contactId);
  const form = useZodForm(contactInputSchema, editor.record ?? NEW_CONTACT);
  const { control } = form;
  return (
    <RecordFormScreen
      title={t(contactId ? 'diary.contacts.edit' : 'diary.contacts.add')}
      profileId={profileId}
      editor={editor}
      form={form}
      onSave={input => editor.saveInput({ ...input, profileId })}
      deleteLabel={t('diary.contacts.delete')}
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('diary.contacts.name')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('diary.contacts.phone')}
          inputMode="tel"
          autoComplete="tel"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('relation')}
        />
        <FormTextField
          control={control}
          name="relation"
          label={t('diary.contacts.relation')}
          placeholder={t('diary.contacts.relationExample')}
          isOptional
        />
      </Card>
    </RecordFormScreen>
  );
}
