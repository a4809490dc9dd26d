import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Column';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import type { DoseEntry } from '../../../shared/domain/doses/doseHistory';
import { CONTROL_HEIGHT, spacing } from '../../../styles/tokens';
import { useMarkDoses } from './useMarkDoses';
import { DoseRow } from './DoseRow';

interface DoseGroupProps {
  time: string;
  doses: DoseEntry[];
  isDue: boolean;
}

/** The doses of one time. It starts collapsed if they are all marked. */
export function DoseGroup({ time, doses, isDue }: DoseGroupProps): ReactElement {
  const { t } = useTranslation();
  const markDoses = useMarkDoses();
  const unmarkedDoses = doses.filter(dose => dose.status === 'unmarked');
  const takenCount = doses.filter(dose => dose.status === 'taken').length;
  const [isExpanded, setIsExpanded] = useState(unmarkedDoses.length > 0);
  const isComplete = takenCount === doses.length;
  return (
    <Column>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Row wrap style={styles.summary}>
          <Text variant="cardTitle">{time}</Text>
          <Text variant="secondary" color={isComplete ? 'success' : 'textMuted'}>
            {t('daily.doses.takenCount', { takenCount, totalCount: doses.length })}
          </Text>
        </Row>
        {isComplete && <Icon name="checkmark-circle" color="success" />}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && doses.map(dose => <DoseRow key={dose.id} dose={dose} isDue={isDue} />)}
      {isExpanded && unmarkedDoses.length > 1 && (
        <Button
          label={t('daily.doses.takeAll')}
          accessibilityLabel={`${t('daily.doses.takeAll')}, ${time}`}
          icon="checkmark-done"
          variant="tonal"
          onPress={() => markDoses(unmarkedDoses, 'taken')}
          style={styles.button}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  summary: { flex: 1, rowGap: 0, paddingVertical: spacing.sm },
  button: { marginBottom: spacing.md },
});
