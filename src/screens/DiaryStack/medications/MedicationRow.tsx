import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeSchedule } from '../../../locales/describeSchedule';
import { joinDetails } from '../../../locales/joinDetails';
import type { CalendarDate } from '../../../shared/domain/calendarDate';
import { getMedicationLabel, type Medication } from '../../../shared/domain/diary/medication';
import { getMedicationStatus } from '../../../shared/domain/diary/medicationStatus';
import { SECTION_APPEARANCE } from '../sectionAppearance';

interface MedicationRowProps {
  medication: Medication;
  today: CalendarDate;
}

export function MedicationRow({ medication, today }: MedicationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { id, startDate, endDate } = medication;
  const { icon, tone } = SECTION_APPEARANCE.medications;
  const status = getMedicationStatus(medication, today);
  const period = joinDetails(
    status === 'planned' &&
      t('diary.medications.starts', { date: formatter.formatDate(startDate) }),
    endDate && t('diary.medications.until', { date: formatter.formatDate(endDate) }),
  );
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={status === 'active' ? tone : 'neutral'} />}
      title={getMedicationLabel(medication)}
      titleWeight="bold"
      subtitle={describeSchedule(medication, t, formatter)}
      onPress={() => navigation.navigate('MedicationDetail', { medicationId: id })}
    >
      {period !== '' && (
        <Text variant="secondary" color="textMuted">
          {period}
        </Text>
      )}
    </ListRow>
  );
}
