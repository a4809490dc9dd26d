import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { useInputStyles } from './inputStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  valueText,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const text = valueText ?? t('common.select');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => {
          // A picker avoids only a keyboard that opens after it.
          Keyboard.dismiss();
          onPress();
        }}
        style={[inputStyles.box, styles.box, !!fieldProps.error && inputStyles.invalid]}
      >
        <Text variant="cardTitle" weight="regular" color={valueText ? 'text' : 'textMuted'}>
          {text}
        </Text>
        <Icon name={icon} color="text" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
