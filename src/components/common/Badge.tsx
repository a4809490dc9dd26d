import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import type { Tone } from '../../styles/themes';
import { radius, spacing } from '../../styles/tokens';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  hasDot?: boolean;
}

export function Badge({ label, tone = 'neutral', hasDot = false }: BadgeProps): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
      <Text variant="caption" weight="bold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
