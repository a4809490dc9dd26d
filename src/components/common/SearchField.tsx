import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../styles/ThemeContext';
import { MAX_FONT_SCALE, spacing } from '../../styles/tokens';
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
  const isNarrow = useIsNarrow();
  const { colors, colorScheme } = useTheme();
  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isNarrow ? t('common.search') : label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={colorScheme}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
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
