import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 6, control: 10, card: 12, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
/** Keeps lines readable at tablet width. */
export const MAX_CONTENT_WIDTH = 720;

export const MAX_FONT_SCALE = 2;

export const fontFamilies = {
  regular: 'Cairo-Regular',
  semibold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

// Cairo's own line height is almost twice its size, so every variant sets one.
function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight): TextStyle {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight] };
}

export const typography = {
  display: createTextStyle(30, 38, 'bold'),
  emergency: createTextStyle(24, 33, 'regular'),
  tabTitle: createTextStyle(22, 30, 'bold'),
  heading: createTextStyle(20, 27, 'bold'),
  screenTitle: createTextStyle(18, 26, 'bold'),
  cardTitle: createTextStyle(16, 22, 'bold'),
  body: createTextStyle(15, 22, 'regular'),
  label: createTextStyle(14, 20, 'semibold'),
  secondary: createTextStyle(14, 20, 'regular'),
  caption: createTextStyle(13, 18, 'regular'),
};

export type TextVariant = keyof typeof typography;
