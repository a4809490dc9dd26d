import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';

export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.emergency')} hasBand>
      <Skeleton />
    </Screen>
  );
}
