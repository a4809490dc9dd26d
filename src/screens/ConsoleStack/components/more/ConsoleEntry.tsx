import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { IconCircle } from '../../../../components/common/IconCircle';
import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import { useGetConsoleSummary } from '../../../../services/api/generated/api';
import { spacing } from '../../../../styles/tokens';

interface ConsoleEntryProps {
  practiceId: string;
  practiceName: string;
}

export function ConsoleEntry({ practiceId, practiceName }: ConsoleEntryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useGetConsoleSummary(practiceId).data?.newRequestCount ?? 0;
  return (
    <ListCard>
      <ListRow
        leading={<IconCircle icon="business" size={44} />}
        title={t('console.title')}
        titleWeight="bold"
        subtitle={practiceName}
        onPress={() => navigation.navigate('Console')}
      >
        {count > 0 && (
          <View style={styles.badge}>
            <Badge hasDot tone="info" label={t('console.home.newRequestCount', { count })} />
          </View>
        )}
      </ListRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
