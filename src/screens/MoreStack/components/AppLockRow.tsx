import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { useAppSelector } from '../../../shared/redux/hooks';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useAppSelector(state => state.appLockSettings.isEnabled);
  return (
    <ListRow
      leading={<Icon name="lock-closed-outline" size={22} />}
      title={t('lock.title')}
      value={t(isEnabled ? 'lock.on' : 'lock.off')}
      onPress={() => navigation.navigate('AppLock')}
    />
  );
}
