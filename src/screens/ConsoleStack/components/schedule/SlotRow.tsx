import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '../../../../components/common/Column';
import { Icon } from '../../../../components/common/Icon';
import { Text } from '../../../../components/common/Text';
import { Touchable } from '../../../../components/common/Touchable';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import { useNow } from '../../../../hooks/useNow';
import { joinDetails } from '../../../../locales/joinDetails';
import type { ScheduleSlot } from '../../../../services/api/generated/api.schemas';
import { createThemedStyles } from '../../../../styles/ThemeContext';
import { radius, spacing } from '../../../../styles/tokens';

interface SlotRowProps {
  slot: ScheduleSlot;
  /** True in an absence and on a public holiday, when patients cannot book. */
  isClosed: boolean;
  onPress: () => void;
}

export function SlotRow({ slot, isClosed, onPress }: SlotRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const isNarrow = useIsNarrow();
  const isPast = new Date(slot.start) <= useNow();
  const { booking } = slot;
  const freeText = t(isPast || isClosed ? 'console.schedule.notBooked' : 'console.schedule.free');
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={[styles.content, isNarrow && styles.stacked]}>
        <View style={[styles.time, booking && styles.bookedTime]}>
          <Text
            variant="label"
            weight="bold"
            color={booking ? 'onPrimary' : isPast ? 'textMuted' : 'primary'}
          >
            {formatTime(slot.start, 'berlin')}
          </Text>
        </View>
        <Column style={styles.details}>
          <Text weight={booking ? 'bold' : 'regular'} color={booking ? 'text' : 'textMuted'}>
            {booking?.patientName ?? freeText}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(slot.label, t('reception.booking.minutes', { minutes: slot.minutes }))}
          </Text>
        </Column>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  details: { flexShrink: 1, maxWidth: '100%' },
  time: {
    minWidth: 60,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  bookedTime: { backgroundColor: colors.primary },
}));
