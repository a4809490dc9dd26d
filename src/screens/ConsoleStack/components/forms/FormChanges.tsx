import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPickedFile, type FormValues } from '../../../../shared/domain/console/contentSchemas';
import type { EditConflict } from '../../hooks/useVersionedForm';
import { FieldChanges } from '../FieldChanges';

export function FormChanges({ conflict }: { conflict: EditConflict<FormValues> }): ReactElement {
  const { t } = useTranslation();

  function describeField(field: keyof FormValues, values: FormValues): [string, string] {
    switch (field) {
      case 'title':
        return [t('console.forms.formTitle'), values.title];
      case 'description':
        return [t('console.forms.description'), values.description ?? ''];
      case 'file':
        return [
          t('console.forms.file'),
          getPickedFile(values.file)?.name ?? t('console.forms.fileReplaced'),
        ];
    }
  }

  return <FieldChanges conflict={conflict} describeField={describeField} />;
}
