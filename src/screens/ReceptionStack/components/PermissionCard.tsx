import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { IconCircle } from '../../../components/common/IconCircle';
import { Row } from '../../../components/common/Row';
import { Skeleton } from '../../../components/common/Skeleton';
import { Text } from '../../../components/common/Text';
import { showErrorToast } from '../../../components/common/toast';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useDevice } from '../../../services/device/DeviceContext';

export function PermissionCard(): ReactElement {
  const { t } = useTranslation();
  const { externalApps } = useDevice();
  const isNarrow = useIsNarrow();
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
      <Row gap="md" align="flex-start">
        {!isNarrow && (
          <IconCircle
            tone={isGranted ? 'success' : 'warning'}
            icon={isGranted ? 'notifications' : 'notifications-off'}
          />
        )}
        <Column fill>
          <Text role="heading" variant="cardTitle">
            {t(`reception.notifications.${textKey}.title`)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t(`reception.notifications.${textKey}.message`)}
          </Text>
        </Column>
      </Row>
      {!isGranted && (
        <Button
          label={t(isBlocked ? 'common.openSettings' : 'reception.notifications.allow')}
          onPress={() => enableNotifications().catch(() => showErrorToast(t('errors.unexpected')))}
        />
      )}
    </Card>
  );
}
