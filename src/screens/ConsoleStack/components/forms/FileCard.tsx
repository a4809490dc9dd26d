import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Field } from '../../../../components/common/Field';
import { IconCircle } from '../../../../components/common/IconCircle';
import { ListRow } from '../../../../components/common/ListRow';
import { showErrorToast } from '../../../../components/common/toast';
import { describePdfSize } from '../../../../components/Reception/describePdfSize';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { FormResponse } from '../../../../services/api/generated/api.schemas';
import { useDevice } from '../../../../services/device/DeviceContext';
import type { PickedFile } from '../../../../services/device/Files';
import { useIsFeatureOff } from '../../hooks/useIsFeatureOff';

interface FileCardProps {
  savedForm: FormResponse | undefined;
  pickedFile: PickedFile | null;
  error: string | undefined;
  disabled: boolean;
  onPick: (file: PickedFile) => void;
}

export function FileCard({
  savedForm,
  pickedFile,
  error,
  disabled,
  onPick,
}: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { files } = useDevice();
  const isPublished = !useIsFeatureOff('forms');
  const sizeBytes = pickedFile?.sizeBytes ?? savedForm?.fileSize;
  const openViewer =
    savedForm && isPublished && !pickedFile
      ? () =>
          navigation.navigate('FormViewer', {
            practiceId: savedForm.practiceId,
            formId: savedForm.id,
          })
      : undefined;

  function pickPdf(): void {
    files.pickFile('pdf').then(
      file => file && onPick(file),
      () => showErrorToast(t('console.forms.pickFailed')),
    );
  }

  return (
    <Card>
      <Field label={t('console.forms.file')} hint={t('console.forms.fileHint')} error={error}>
        {sizeBytes !== undefined && (
          <ListRow
            leading={<IconCircle icon="document-text" tone={error ? 'danger' : 'info'} />}
            title={pickedFile?.name ?? t('console.forms.currentFile')}
            subtitle={describePdfSize(sizeBytes, formatter)}
            onPress={openViewer}
          />
        )}
        <Button
          label={t(sizeBytes === undefined ? 'console.forms.choose' : 'console.forms.replace')}
          icon="attach"
          variant="tonal"
          disabled={disabled}
          onPress={pickPdf}
        />
      </Field>
    </Card>
  );
}
