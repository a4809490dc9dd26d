import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { showErrorToast } from '../../../components/common/toast';
import { useDevice } from '../../../services/device/DeviceContext';

export function LegalNoticeRow(): ReactElement {
  const { t } = useTranslation();
  const { buildSettings, externalApps } = useDevice();
  const url = buildSettings.legalNoticeUrl;
  return (
    <ListRow
      leading={<Icon name="open-outline" size={22} />}
      title={t('more.about.legalNotice')}
      subtitle={t('more.about.legalNoticeHint')}
      onPress={() =>
        externalApps.openUrl(url).catch(() => showErrorToast(t('more.about.openFailed', { url })))
      }
    />
  );
}
