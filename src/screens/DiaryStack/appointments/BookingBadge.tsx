import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import type { Appointment } from '../../../shared/domain/diary/appointment';
import { spacing } from '../../../styles/tokens';

export function BookingBadge({ appointment }: { appointment: Appointment }): ReactElement | null {
  const { t } = useTranslation();
  const { source, cancelledBy } = appointment;
  if (source !== 'booked') {
    return null;
  }
  return (
    <View style={styles.line}>
      {cancelledBy === null ? (
        <Badge tone="success" label={t('diary.appointments.booked')} />
      ) : (
        <Badge
          tone={cancelledBy === 'practice' ? 'warning' : 'neutral'}
          label={t(`diary.appointments.cancelledBy.${cancelledBy}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { marginTop: spacing.xs } });
