import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { CONTROL_HEIGHT, spacing } from '../../styles/tokens';
import { Column } from './Column';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface OptionRowProps {
  role: keyof typeof ICONS;
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  label,
  description,
  isChecked,
  onPress,
}: OptionRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.row, isNarrow && styles.narrow]}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'primary' : 'inputBorder'}
        size={24}
      />
      <Column fill>
        <Text weight={isChecked ? 'semibold' : 'regular'}>{label}</Text>
        {!!description && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  narrow: { paddingVertical: spacing.md },
});
