import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../components/common/toast';
import { useDevice } from '../../../services/device/DeviceContext';
import type { PickedFile } from '../../../services/device/Files';

export function usePickVitalsFile(onPick: (file: PickedFile) => void): () => void {
  const { t } = useTranslation();
  const { files } = useDevice();
  return () => {
    files.pickFile('csv').then(
      file => file && onPick(file),
      () => showErrorToast(t('daily.import.errors.unreadable')),
    );
  };
}
