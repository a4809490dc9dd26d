import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { EmptyState } from '../../../../components/common/EmptyState';
import { FormTextField } from '../../../../components/common/FormTextField';
import { IconButton } from '../../../../components/common/IconButton';
import { Illustration } from '../../../../components/common/Illustration';
import { Row } from '../../../../components/common/Row';
import { Screen } from '../../../../components/common/Screen';
import { Text } from '../../../../components/common/Text';
import { joinDetails } from '../../../../locales/joinDetails';
import { updateContacts } from '../../../../services/api/generated/api';
import type { PracticeProfile } from '../../../../services/api/generated/api.schemas';
import {
  contactsSchema,
  getContactsValues,
  MAX_CONTACT_COUNT,
} from '../../../../shared/domain/console/profileSchema';
import { spacing } from '../../../../styles/tokens';
import { useProfileForm } from '../../hooks/useProfileForm';
import { ConflictSheet } from '../ConflictSheet';
import { VersionedFormFooter } from '../VersionedFormFooter';

export function ContactsEditor({ profile }: { profile: PracticeProfile }): ReactElement {
  const { t } = useTranslation();
  const editor = useProfileForm({
    profile,
    versionField: 'profileVersion',
    schema: contactsSchema,
    getValues: getContactsValues,
    save: update => updateContacts(profile.id, update),
  });
  const { control, formState } = editor.form;
  const { fields, append, remove, move } = useFieldArray({ control, name: 'contacts' });
  const hasContacts = fields.length > 0;
  const addButton = (
    <Button
      label={t('console.contacts.add')}
      icon="add"
      variant={hasContacts ? 'outline' : 'primary'}
      onPress={() => append({ name: '', role: '', phone: '' })}
    />
  );
  return (
    <Screen
      title={t('console.contacts.title')}
      footer={(hasContacts || formState.isDirty) && <VersionedFormFooter editor={editor} />}
    >
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row gap="xs" style={styles.header}>
            <Text role="heading" variant="cardTitle" style={styles.title}>
              {t('console.contacts.person', { number: index + 1 })}
            </Text>
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                color="primary"
                label={t('console.contacts.moveUp', { number: index + 1 })}
                onPress={() => move(index, index - 1)}
              />
            )}
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('console.contacts.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <FormTextField
            control={control}
            name={`contacts.${index}.name`}
            label={t('console.contacts.name')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.role`}
            label={t('console.contacts.role')}
            isOptional
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.phone`}
            label={t('console.contacts.phone')}
            isOptional
            inputMode="tel"
          />
        </Card>
      ))}
      {hasContacts ? (
        fields.length < MAX_CONTACT_COUNT && addButton
      ) : (
        <EmptyState
          illustration={<Illustration icon="id-card" />}
          title={t('console.contacts.empty.title')}
          message={t('console.contacts.empty.message')}
        >
          {addButton}
        </EmptyState>
      )}
      <ConflictSheet
        editor={editor}
        renderChanges={({ savedItem }) => (
          <Text selectable weight="semibold">
            {savedItem.contacts
              .map(({ name, role, phone }) => joinDetails(name, role, phone))
              .join('\n') || t('console.contacts.empty.title')}
          </Text>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  title: { flexGrow: 1 },
});
