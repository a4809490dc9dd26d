import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './inputStyles';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={colorScheme}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={inputStyles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingLeft: spacing.md } });
