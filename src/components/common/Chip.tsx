import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue, type ViewProps } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  /** What the chip lies on, which decides its unselected colour. */
  container?: 'card' | 'screen';
  maxWidth?: DimensionValue;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  isSelected = false,
  onPress,
  role = 'radio',
  container = 'card',
  maxWidth = '100%',
  onLayout,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isOnCard = container === 'card';
  const unselectedColor = isOnCard ? colors.tint : colors.surface;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[
        styles.chip,
        { maxWidth, backgroundColor: isSelected ? colors.primary : unselectedColor },
      ]}
    >
      <Text variant="label" color={isSelected ? 'onPrimary' : isOnCard ? 'primary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const CHIP_HEIGHT = 38;

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
