import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../styles/ThemeContext';
import { spacing } from '../../styles/tokens';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <View>
      <ListRow
        title={label}
        subtitle={isNarrow ? undefined : description}
        trailing={
          <Switch
            // The native switch ignores `aria-label`.
            accessibilityLabel={label}
            value={value}
            onValueChange={onChange}
            disabled={disabled}
            hitSlop={12}
            trackColor={{ false: colors.inputBorder, true: colors.primary }}
            thumbColor={colors.onEmergency}
            ios_backgroundColor={colors.inputBorder}
          />
        }
      />
      {isNarrow && !!description && (
        <Text variant="secondary" color="textMuted" style={styles.description}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: -spacing.sm, marginBottom: spacing.md },
});
