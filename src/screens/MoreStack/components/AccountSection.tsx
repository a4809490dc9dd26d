import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { AccountCard } from './AccountCard';

/** The account card and the rows of the online reception. It is the first block of the screen. */
export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  async function openAccountScreen(name: 'MyRequests' | 'MyBookings'): Promise<void> {
    if (await requireSignIn()) {
      navigation.navigate(name);
    }
  }

  return (
    <>
      <AccountCard />
      <ListCard>
        <ListRow
          title={t('reception.requests.title')}
          leading={<Icon name="paper-plane-outline" size={22} />}
          onPress={() => openAccountScreen('MyRequests')}
        />
        <ListRow
          title={t('reception.bookings.title')}
          leading={<Icon name="calendar-outline" size={22} />}
          onPress={() => openAccountScreen('MyBookings')}
        />
        <ListRow
          title={t('reception.notifications.title')}
          leading={<Icon name="notifications-outline" size={22} />}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListCard>
    </>
  );
}
