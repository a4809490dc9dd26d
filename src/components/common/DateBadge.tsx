import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { CalendarDate } from '../../shared/domain/calendarDate';
import { useTheme } from '../../styles/ThemeContext';
import type { Tone } from '../../styles/themes';
import { radius, spacing } from '../../styles/tokens';
import { Text } from './Text';

interface DateBadgeProps {
  date: CalendarDate;
  tone?: Tone;
}

/** A calendar leaf with the weekday and the day. It is decoration: name the date in text too. */
export function DateBadge({ date, tone = 'primary' }: DateBadgeProps): ReactElement {
  const { tints } = useTheme();
  const { formatDate } = useFormatter();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: tints[tone] }]}>
      <Text variant="caption" weight="bold" color={tone}>
        {formatDate(date, 'weekday').toUpperCase()}
      </Text>
      <Text variant="screenTitle" color={tone}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 50, alignItems: 'center', padding: spacing.xs, borderRadius: radius.control },
});
