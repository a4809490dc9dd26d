import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatVitalValues } from '../../../locales/vitalFormatter';
import type { VitalUnit } from '../../../shared/domain/diary/vitalReading';
import type { Statistics } from '../../../shared/domain/vitalChart/statistics';
import { spacing } from '../../../styles/tokens';

const STATISTIC_NAMES = ['average', 'lowest', 'highest'] as const;

interface StatisticsRowProps {
  statistics: Statistics;
  unit: VitalUnit;
}

export function StatisticsRow({ statistics, unit }: StatisticsRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  return (
    <View style={isNarrow ? styles.lines : styles.columns}>
      {STATISTIC_NAMES.map(name => (
        <View key={name} accessible style={isNarrow ? styles.line : styles.column}>
          <Text variant="caption" color="textMuted">
            {t(`diary.vitals.${name}`)}
          </Text>
          <Text variant="cardTitle">{formatVitalValues(statistics[name], unit, formatter)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'space-around' },
  column: { flexDirection: 'column-reverse', alignItems: 'center' },
  lines: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
