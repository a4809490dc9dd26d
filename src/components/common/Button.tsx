import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createThemedStyles, useTheme } from '../../styles/ThemeContext';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  tonal: 'primary',
  link: 'primary',
  danger: 'onEmergency',
  dangerTonal: 'danger',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isLink = variant === 'link';
  const hasIcon = icon !== undefined && (isLink || !isNarrow);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isNarrow && styles.narrow, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        hasIcon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={isLink ? 'label' : 'cardTitle'}
        weight="bold"
        color={color}
        align={isLink ? undefined : 'center'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  narrow: { paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.primary },
  tonal: { backgroundColor: colors.tint },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    gap: spacing.xs,
  },
  danger: { backgroundColor: colors.emergency },
  dangerTonal: { backgroundColor: tints.danger },
}));
