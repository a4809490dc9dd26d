import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useDevice } from '../../../services/device/DeviceContext';
import type { LocationFailure } from '../hooks/useSearchArea';

export function LocationNotice({ failure }: { failure: LocationFailure }): ReactElement {
  const { t } = useTranslation();
  const { externalApps } = useDevice();
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void externalApps.openSystemSettings(),
  };
  return (
    <Notice
      tone="warning"
      icon="location"
      message={t(`emergency.location.${failure}`)}
      action={failure === 'blocked' ? settingsAction : undefined}
    />
  );
}
