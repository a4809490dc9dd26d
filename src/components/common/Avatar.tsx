import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import type { Tone } from '../../styles/themes';
import { radius, spacing } from '../../styles/tokens';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  tone?: Tone;
}

function getInitials(name: string): string {
  // Titles such as "Dr." and "med." end in a full stop.
  const words = name.split(/\s+/).filter(word => word !== '' && !word.endsWith('.'));
  return words
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, tone = 'accent' }: AvatarProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: tints[tone] }]}>
      <Text variant="label" weight="bold" color={tone}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 40,
    minHeight: 40,
    padding: spacing.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
