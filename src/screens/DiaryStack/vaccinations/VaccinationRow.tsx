import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListRow } from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../locales/joinDetails';
import type { CalendarDate } from '../../../shared/domain/calendarDate';
import type { Vaccination } from '../../../shared/domain/diary/vaccination';
import { getDueStatus } from '../../../shared/domain/diary/vaccinationStatus';
import { spacing } from '../../../styles/tokens';
import { SECTION_APPEARANCE } from '../sectionAppearance';

interface VaccinationRowProps {
  vaccination: Vaccination;
  /** False once a later dose has superseded the vaccination's `nextDue`. */
  isPending: boolean;
  today: CalendarDate;
}

export function VaccinationRow({
  vaccination,
  isPending,
  today,
}: VaccinationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { id, profileId, vaccine, date, batch, nextDue } = vaccination;
  const status = isPending && nextDue !== null ? getDueStatus(nextDue, today) : null;
  const isDue = status === 'overdue' || status === 'dueSoon';
  const details = joinDetails(
    formatDate(date),
    batch && t('diary.vaccinations.batchValue', { batch }),
  );
  return (
    <>
      <ListRow
        leading={
          isDue ? (
            <IconCircle icon="time" tone="warning" />
          ) : (
            <IconCircle {...SECTION_APPEARANCE.vaccinations} />
          )
        }
        title={vaccine}
        titleWeight="bold"
        subtitle={details}
        onPress={() => navigation.navigate('VaccinationForm', { profileId, vaccinationId: id })}
      >
        {status !== null && nextDue !== null && (
          <View style={styles.badge}>
            <Badge
              tone={isDue ? 'warning' : 'neutral'}
              label={t(`diary.vaccinations.status.${status}`, { date: formatDate(nextDue) })}
            />
          </View>
        )}
      </ListRow>
      {isDue && (
        <Button
          label={t('diary.vaccinations.addDose')}
          accessibilityLabel={t('diary.vaccinations.addDoseOf', { vaccine })}
          variant="tonal"
          style={styles.button}
          onPress={() => navigation.navigate('VaccinationForm', { profileId, vaccine })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
  button: { marginBottom: spacing.lg },
});
