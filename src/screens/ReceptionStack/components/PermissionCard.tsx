import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { Skeleton } from '../../../components/common/Skeleton';
import { showErrorToast } from '../../../components/common/toast';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useDevice } from '../../../services/device/DeviceContext';

export function PermissionCard(): ReactElement {
  const { t } = useTranslation();
  const { externalApps } = useDevice();
  const { status, requestPermission } = useNotificationPermission();
  if (status === null) {
    return <Skeleton cardCount={1} />;
  }

  const isGranted = status === 'granted';
  const isBlocked = status === 'blocked';
  const textKey = isGranted ? 'on' : 'off';
  const enableNotifications = isBlocked ? externalApps.openSystemSettings : requestPermission;
  return (
    <Card>
      <Notice
        tone={isGranted ? 'success' : 'warning'}
        icon={isGranted ? 'notifications' : 'notifications-off'}
        title={t(`reception.notifications.${textKey}.title`)}
        message={t(`reception.notifications.${textKey}.message`)}
      />
      {!isGranted && (
        <Button
          label={t(isBlocked ? 'common.openSettings' : 'reception.notifications.allow')}
          onPress={() => enableNotifications().catch(() => showErrorToast(t('errors.unexpected')))}
        />
      )}
    </Card>
  );
}
