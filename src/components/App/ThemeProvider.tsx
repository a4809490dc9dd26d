import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { Settings } from '../../shared/domain/settings';
import { ThemeContext } from '../../styles/ThemeContext';
import { darkTheme, lightTheme } from '../../styles/themes';

interface ThemeProviderProps {
  setting: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({ setting, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (setting === 'system' ? systemScheme : setting) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
