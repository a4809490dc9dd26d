import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Illustration } from '../../components/common/Illustration';
import { Screen } from '../../components/common/Screen';

export function NoAccessScreen({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cause = isSignedIn ? 'notStaff' : 'signedOut';
  return (
    <Screen title={t('console.title')}>
      <EmptyState
        illustration={<Illustration icon="lock-closed" tone="neutral" />}
        title={t(`console.access.${cause}.title`)}
        message={t(`console.access.${cause}.message`)}
      >
        {isSignedIn ? (
          <Button
            label={t('console.access.leave')}
            onPress={() => navigation.navigate('Tabs', undefined, { pop: true })}
          />
        ) : (
          <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
        )}
      </EmptyState>
    </Screen>
  );
}
