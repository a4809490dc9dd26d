import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/common/Column';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../locales/joinDetails';
import { getMedicationLabel } from '../../../shared/domain/diary/medication';
import type { DoseEntry } from '../../../shared/domain/doses/doseHistory';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';
import { useMarkDoses } from './useMarkDoses';
import { DoseSheet } from './DoseSheet';
import { DOSE_STATUS_STYLES } from './doseStatusStyles';

interface DoseRowProps {
  dose: DoseEntry;
  isDue: boolean;
}

export function DoseRow({ dose, isDue }: DoseRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const markDoses = useMarkDoses();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { medication, time, status } = dose;
  const name = getMedicationLabel(medication);
  const { icon, tone } = DOSE_STATUS_STYLES[status];
  const isOverdue = isDue && status === 'unmarked';
  const details = joinDetails(
    t('daily.doses.todayAt', { time }),
    medication.unitsPerDose !== 1 &&
      t('daily.doses.amount', { amount: formatNumber(medication.unitsPerDose) }),
    status === 'unmarked' ? isDue && t('daily.doses.due') : t(`daily.doses.marked.${status}`),
  );
  return (
    <Row gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={status === 'taken'}
        aria-label={t('daily.doses.takenLabel', { name, time })}
        onPress={() => markDoses([dose], status === 'taken' ? 'unmarked' : 'taken')}
        style={styles.checkbox}
      >
        <Icon name={icon} color={tone} size={30} />
      </Touchable>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.content}>
        <Column fill>
          <Text weight="semibold">{name}</Text>
          <Text
            variant="caption"
            color={isOverdue ? 'warning' : 'textMuted'}
            weight={isOverdue ? 'bold' : 'regular'}
          >
            {details}
          </Text>
        </Column>
        <Icon name="ellipsis-horizontal" size={18} color="textMuted" />
      </Touchable>
      {isSheetOpen && (
        <DoseSheet
          dose={dose}
          onClose={() => setIsSheetOpen(false)}
          onOpenMedication={() =>
            navigation.navigate('MedicationDetail', { medicationId: medication.id })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
