import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Divider } from '../../../components/common/Divider';
import { IconCircle } from '../../../components/common/IconCircle';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useNow } from '../../../hooks/useNow';
import { describeSchedule } from '../../../locales/describeSchedule';
import { joinDetails } from '../../../locales/joinDetails';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { getMedicationLabel, type Medication } from '../../../shared/domain/diary/medication';
import { getMedicationStatus } from '../../../shared/domain/diary/medicationStatus';
import { selectProviderName } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SECTION_APPEARANCE } from '../sectionAppearance';

export function MedicationCard({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const prescriberName = useAppSelector(state => selectProviderName(state, medication));
  const { doseTimes, startDate, endDate, isReminderEnabled } = medication;
  const status = getMedicationStatus(medication, getLocalDate(useNow()));
  const isOngoing = status === 'active' || status === 'planned';
  const dates = joinDetails(
    t('diary.medications.starts', { date: formatter.formatDate(startDate) }),
    endDate && t('diary.medications.until', { date: formatter.formatDate(endDate) }),
  );
  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <IconCircle {...SECTION_APPEARANCE.medications} size={48} />}
        <Column fill>
          <Text role="heading" variant="heading">
            {getMedicationLabel(medication)}
          </Text>
          <Text color="textMuted">{describeSchedule(medication, t, formatter)}</Text>
        </Column>
      </Row>
      <Divider />
      <Column gap="xs">
        <Text variant="secondary" color="textMuted">
          {dates}
        </Text>
        {prescriberName !== '' && (
          <Text variant="secondary" color="textMuted">
            {`${t('diary.medications.prescriber')} ${prescriberName}`}
          </Text>
        )}
      </Column>
      {!isOngoing && <Badge label={t(`diary.medications.status.${status}`)} />}
      {isOngoing && doseTimes.length > 0 && (
        <Badge
          label={t(isReminderEnabled ? 'daily.reminders.on' : 'diary.reminder.off')}
          tone={isReminderEnabled ? 'primary' : 'neutral'}
        />
      )}
    </Card>
  );
}
