import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import { capitalize } from '../../../locales/formatter';
import type { CalendarDate } from '../../../shared/domain/calendarDate';
import type { DoseDay, DoseEntry } from '../../../shared/domain/doses/doseHistory';
import { MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';
import { DOSE_STATUS_STYLES } from './doseStatusStyles';

interface DoseDayRowProps {
  day: DoseDay;
  today: CalendarDate;
  onSelect: (dose: DoseEntry) => void;
}

export function DoseDayRow({ day, today, onSelect }: DoseDayRowProps): ReactElement {
  const { t } = useTranslation();
  const dateText = capitalize(useFormatter().formatRelativeDate(day.date, today));
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text weight="semibold">{dateText}</Text>
      <Row wrap gap="lg" style={styles.doses}>
        {day.entries.map(dose => {
          const { icon, tone } = DOSE_STATUS_STYLES[dose.status];
          const statusText = t(`daily.doses.statuses.${dose.status}`);
          return (
            <Touchable
              key={dose.id}
              aria-label={`${dateText}, ${dose.time}: ${statusText}`}
              onPress={() => onSelect(dose)}
              style={styles.dose}
            >
              <Text variant="secondary" color="textMuted">
                {dose.time}
              </Text>
              <Icon name={icon} color={tone} size={24} />
            </Touchable>
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2, rowGap: 0 },
  doses: { flexShrink: 1, rowGap: 0 },
  dose: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
