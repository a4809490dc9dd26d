import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { addWordBreaks, keepNumbersWhole } from '../../locales/lineBreaks';
import { useTheme } from '../../styles/ThemeContext';
import type { ColorName } from '../../styles/themes';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type FontWeight,
  type TextVariant,
} from '../../styles/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

/** This variant is large already. At twice its size, few drug names would fit on a line. */
const MAX_EMERGENCY_FONT_SCALE = 1.5;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  // Selectable text stays as it is, because a copy would contain the added characters.
  const isAdjustable = typeof children === 'string' && !props.selectable;
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={variant === 'emergency' ? MAX_EMERGENCY_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    >
      {isAdjustable ? keepNumbersWhole(isNarrow ? addWordBreaks(children) : children) : children}
    </NativeText>
  );
}
