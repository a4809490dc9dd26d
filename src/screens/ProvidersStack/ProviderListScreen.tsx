import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';

export function ProviderListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.providers')} hasBand>
      <Skeleton />
    </Screen>
  );
}
