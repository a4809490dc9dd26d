import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/common/Column';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { getAgeInYears, type CalendarDate } from '../../../shared/domain/calendarDate';
import type { Profile } from '../../../shared/domain/diary/profile';
import { createThemedStyles } from '../../../styles/ThemeContext';
import { radius, spacing } from '../../../styles/tokens';

interface EmergencyCardHeaderProps {
  profile: Profile;
  today: CalendarDate;
}

export function EmergencyCardHeader({
  profile: { name, birthDate, bloodType },
  today,
}: EmergencyCardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  return (
    <Row wrap gap="md" justify="space-between" style={styles.header}>
      <Column style={styles.identity}>
        <Text role="heading" variant="emergency" weight="bold" color="onEmergency">
          {name || t('emergency.card.nameNotRecorded')}
        </Text>
        <Text variant="cardTitle" weight="semibold" color="onEmergency">
          {birthDate
            ? `${formatDate(birthDate)} · ${t('emergency.card.age', { count: getAgeInYears(birthDate, today) })}`
            : t('emergency.card.birthDateNotRecorded')}
        </Text>
      </Column>
      <Column accessible align="center" style={styles.bloodType}>
        <Text variant="caption" weight="bold" color="emergency">
          {t('emergency.card.bloodType')}
        </Text>
        <Text variant={bloodType ? 'display' : 'label'} color="emergency">
          {bloodType ?? t('emergency.card.notRecorded')}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    padding: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.emergency,
  },
  identity: { flexGrow: 1, width: 190 },
  bloodType: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.onEmergency,
  },
}));
