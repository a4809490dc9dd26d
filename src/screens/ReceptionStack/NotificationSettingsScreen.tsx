import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Footnote } from '../../components/common/Footnote';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Text } from '../../components/common/Text';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../routes/rootStack';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { updateSettings } from '../../shared/redux/settingsSlice';
import { PermissionCard } from './components/PermissionCard';
import { SubscriptionList } from './components/SubscriptionList';

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const hasDetails = useAppSelector(state => state.settings.showNotificationDetails);
  return (
    <Screen title={t('reception.notifications.title')}>
      <PermissionCard />
      <ListCard>
        <SwitchRow
          label={t('reception.notifications.details')}
          description={t('reception.notifications.detailsHint')}
          value={hasDetails}
          onChange={showNotificationDetails =>
            dispatch(updateSettings({ showNotificationDetails }))
          }
        />
      </ListCard>
      <SectionHeader title={t('reception.notifications.news')} />
      {user ? (
        <SubscriptionList />
      ) : (
        <Card>
          <Text color="textMuted">{t('reception.notifications.signInHint')}</Text>
          <Button
            label={t('auth.signIn')}
            variant="outline"
            onPress={() => navigation.navigate('SignIn')}
          />
        </Card>
      )}
      <Footnote text={t('reception.notifications.delay')} />
    </Screen>
  );
}
