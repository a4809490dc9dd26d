import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../styles/ThemeContext';
import { spacing } from '../../styles/tokens';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** What the control lies on, which decides the colour of its track. */
  container?: 'card' | 'screen';
  disabled?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  container = 'card',
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, styles[container]]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" align="center" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, borderRadius: 24 },
  card: { backgroundColor: colors.tint },
  screen: { backgroundColor: colors.surface, boxShadow: cardShadow },
  segment: {
    flexGrow: 1,
    minHeight: 40,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 20,
  },
  selected: { backgroundColor: colors.primary },
}));
