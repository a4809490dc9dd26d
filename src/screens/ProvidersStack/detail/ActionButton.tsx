import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../styles/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../styles/tokens';
import type { DetailAction } from './useDetailActions';

interface ActionButtonProps {
  action: DetailAction;
  shape: 'round' | 'wide';
  /** Round buttons stand three to a row. */
  hasTwoRows: boolean;
  isConnected: boolean;
}

export function ActionButton({
  action,
  shape,
  hasTwoRows,
  isConnected,
}: ActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, icon, onPress, isPrimary = false, needsConnection = false } = action;
  const isDisabled = needsConnection && !isConnected;
  const accessibilityLabel = isDisabled ? `${label}: ${t('common.noConnection')}` : label;

  if (shape === 'wide') {
    return (
      <Button
        label={label}
        accessibilityLabel={accessibilityLabel}
        icon={icon}
        variant={isPrimary ? 'primary' : 'tonal'}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.wide}
      />
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.round, hasTwoRows && styles.thirdWidth]}
    >
      <View style={[styles.circle, isPrimary && styles.primaryCircle]}>
        <Icon
          name={icon}
          size={22}
          color={isPrimary ? 'onPrimary' : isDisabled ? 'neutral' : 'primary'}
        />
      </View>
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wide: { flexGrow: 1, minWidth: '45%' },
  round: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  thirdWidth: { width: '30%' },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  primaryCircle: { backgroundColor: colors.primary },
}));
