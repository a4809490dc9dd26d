import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import type { ColorName } from '../../styles/themes';
import { fontFamilies, typography, type FontWeight, type TextVariant } from '../../styles/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
