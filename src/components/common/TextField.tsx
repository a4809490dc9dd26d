import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { MAX_FONT_SCALE } from '../../styles/tokens';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  unit?: string;
  /** A button at the end of the input. */
  trailing?: ReactNode;
  /** Shows a counter. Unlike `maxLength`, it does not cut off pasted text. */
  characterLimit?: number;
  isLarge?: boolean;
  /** Marks the input when its error is shown elsewhere. */
  isInvalid?: boolean;
}

/** About four lines. The input grows with longer text. */
const MULTILINE_MIN_HEIGHT = 104;

export function TextField({
  label,
  isOptional,
  hint,
  error,
  unit,
  trailing,
  characterLimit,
  isLarge = false,
  isInvalid = !!error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const minHeight = MULTILINE_MIN_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  const counter = characterLimit !== undefined && (
    <Text
      variant="caption"
      align="right"
      style={styles.counter}
      color={characterCount > characterLimit ? 'danger' : 'textMuted'}
    >{`${characterCount} / ${characterLimit}`}</Text>
  );
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error} counter={counter}>
      <View
        style={[styles.box, isFocused && !isInvalid && styles.focused, isInvalid && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [styles.multiline, { minHeight }],
            isLarge && styles.large,
            !!trailing && styles.beforeButton,
          ]}
        />
        {!!unit && (
          <Text variant="secondary" color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}
