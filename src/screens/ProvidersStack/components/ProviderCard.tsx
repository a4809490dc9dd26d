import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { CallableRow } from '../../../components/common/CallableRow';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { describeKind } from '../../../components/Providers/describeProvider';
import { KindIcon } from '../../../components/Providers/KindIcon';
import { StatusLine } from '../../../components/Providers/StatusLine';
import type { ProviderListItem } from '../../../hooks/useSavedProviders';
import { spacing } from '../../../styles/tokens';

export function ProviderCard({ provider }: { provider: ProviderListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, kind, phone } = provider.details;
  return (
    <Card style={styles.card}>
      <CallableRow
        title={name}
        titleVariant="cardTitle"
        titleWeight="bold"
        subtitle={describeKind(provider.details)}
        leading={<KindIcon kind={kind} />}
        phoneNumber={phone}
        onPress={() => navigation.navigate('ProviderDetail', { providerId: provider.id })}
      >
        <StatusLine status={provider.status}>
          {provider.unreadNewsCount > 0 && (
            <Badge
              tone="info"
              label={t('providers.list.unreadNews', { number: provider.unreadNewsCount })}
            />
          )}
          {provider.isRemoved && (
            <Text variant="caption" color="warning" weight="semibold">
              {t('providers.detail.removedTitle')}
            </Text>
          )}
        </StatusLine>
      </CallableRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
