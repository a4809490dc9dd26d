import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { ListRow } from './ListRow';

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
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.inputBorder, true: colors.band }}
          thumbColor={colors.onEmergency}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}
