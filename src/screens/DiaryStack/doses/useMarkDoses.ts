import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../components/common/toast';
import type { DoseEntry, DoseStatus } from '../../../shared/domain/doses/doseHistory';
import { markDoses } from '../../../shared/redux/doses/doseThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';

export function useMarkDoses(): (doses: DoseEntry[], status: DoseStatus) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (doses, status) => {
    dispatch(markDoses(doses, status)).catch(() => showErrorToast(t('records.saveFailed')));
  };
}
