import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { showErrorToast } from '../../../components/common/toast';
import type { Appointment } from '../../../shared/domain/diary/appointment';
import { shareAppointment } from '../../../shared/redux/documents/documentThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';

export function ShareAppointmentButton({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shareFile = (): void => {
    dispatch(shareAppointment(appointment)).catch(() => showErrorToast(t('daily.shareFailed')));
  };
  return (
    <Button
      label={t('daily.shareAppointment')}
      icon="share-outline"
      variant="outline"
      onPress={shareFile}
    />
  );
}
