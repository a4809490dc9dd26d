const lightColors = {
  band: '#23A2A4',
  primary: '#0B7375',
  onPrimary: '#FFFFFF',
  background: '#E4F1EF',
  surface: '#FFFFFF',
  tint: '#E4F1EF',
  text: '#14292B',
  textMuted: '#55676A',
  divider: '#DCE6E5',
  inputBorder: '#7C9191',
  success: '#146C43',
  warning: '#8A5300',
  danger: '#B9251C',
  info: '#2A5CAA',
  accent: '#6B46B0',
  neutral: '#55676A',
  emergency: '#B9251C',
  onEmergency: '#FFFFFF',
  backdrop: 'rgba(12, 23, 24, 0.55)',
};

const lightTints = {
  primary: lightColors.tint,
  success: '#E1F4E8',
  warning: '#FFF4E0',
  danger: '#FDEAE8',
  info: '#E7EFFC',
  accent: '#F0EAFB',
  neutral: '#EEF2F2',
};

export type ColorName = keyof typeof lightColors;
/** A colour that has a matching tinted background. */
export type Tone = keyof typeof lightTints;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
  cardShadow: string;
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  tints: lightTints,
  cardShadow: '0 1px 3px rgba(20, 41, 43, 0.1)',
};

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: {
    band: '#11585A',
    primary: '#5CD0CF',
    onPrimary: '#06282A',
    background: '#0C1718',
    surface: '#172627',
    tint: '#1D3839',
    text: '#EAF4F3',
    textMuted: '#9FB4B4',
    divider: '#283C3D',
    inputBorder: '#7C9191',
    success: '#79D9A3',
    warning: '#F3C273',
    danger: '#FF9C93',
    info: '#9CC0FA',
    accent: '#C5ADF5',
    neutral: '#9FB4B4',
    emergency: '#B9251C',
    onEmergency: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  tints: {
    primary: '#1D3839',
    success: '#143524',
    warning: '#3A2C10',
    danger: '#41201D',
    info: '#1A2C48',
    accent: '#2C2345',
    neutral: '#223334',
  },
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
};
