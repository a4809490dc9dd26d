import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useUser } from '../../../hooks/useUser';
import { useAppSelector } from '../../../shared/redux/hooks';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const user = useUser();
  const isSessionExpired = useAppSelector(state => state.account.isSessionExpired);

  if (user) {
    return (
      <ListCard>
        <ListRow
          title={user.email}
          titleWeight="bold"
          subtitle={t('auth.account.summary')}
          leading={<IconCircle icon="person" size={44} />}
          onPress={() => navigation.navigate('Account')}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {!isNarrow && <IconCircle icon="person" size={44} />}
        <Column fill>
          <Text variant="cardTitle">{t('auth.signedOut.title')}</Text>
          <Text variant="secondary" color={isSessionExpired ? 'warning' : 'textMuted'}>
            {t(isSessionExpired ? 'auth.sessionExpired' : 'auth.signedOut.message')}
          </Text>
        </Column>
      </Row>
      <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
