import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Divider } from '../../../components/common/Divider';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useNow } from '../../../hooks/useNow';
import { describeSchedule } from '../../../locales/describeSchedule';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { getMedicationLabel, isMedicationCurrent } from '../../../shared/domain/diary/medication';
import type { Profile } from '../../../shared/domain/diary/profile';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { spacing } from '../../../styles/tokens';
import { EmergencyCardContact } from './EmergencyCardContact';
import { EmergencyCardHeader } from './EmergencyCardHeader';
import { EmergencyCardSection } from './EmergencyCardSection';

export function EmergencyCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const today = getLocalDate(useNow());
  const contacts = useAppSelector(state => selectProfileRecords(state, 'contacts', profile.id));
  const medications = useAppSelector(state =>
    selectProfileRecords(state, 'medications', profile.id),
  ).filter(medication => isMedicationCurrent(medication, today));
  return (
    <Card style={styles.card}>
      <EmergencyCardHeader profile={profile} today={today} />
      <Column gap="lg" style={styles.body}>
        <EmergencyCardSection
          title={t('emergency.card.allergies')}
          isEmpty={!profile.allergies}
          isWarning
        >
          <Text variant="emergency" weight="bold" color="danger">
            {profile.allergies}
          </Text>
        </EmergencyCardSection>
        <EmergencyCardSection title={t('emergency.card.conditions')} isEmpty={!profile.conditions}>
          <Text variant="emergency" weight="semibold">
            {profile.conditions}
          </Text>
        </EmergencyCardSection>
        <EmergencyCardSection
          title={t('emergency.card.medications')}
          isEmpty={medications.length === 0}
        >
          {medications.map(medication => (
            <Column key={medication.id}>
              <Text variant="emergency" weight="semibold">
                {getMedicationLabel(medication)}
              </Text>
              <Text variant={isNarrow ? 'body' : 'screenTitle'} weight="regular" color="textMuted">
                {describeSchedule(medication, t, formatter)}
              </Text>
            </Column>
          ))}
        </EmergencyCardSection>
        <Divider />
        <EmergencyCardSection title={t('emergency.card.contacts')} isEmpty={contacts.length === 0}>
          {contacts.map(contact => (
            <EmergencyCardContact key={contact.id} contact={contact} />
          ))}
        </EmergencyCardSection>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { padding: spacing.lg },
});
