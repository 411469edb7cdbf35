import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

import { useAppSelector } from '../hooks/useAppStore';
import { darkTheme, lightTheme, type Theme } from '../styles/themes';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const setting = useAppSelector((state) => state.settings.colorScheme);
  const systemColorScheme = useColorScheme();
  const isDark = (setting === 'system' ? systemColorScheme : setting) === 'dark';

  // Applies the setting to native views too: the keyboard, the navigation bar and the share sheet.
  useEffect(() => {
    Appearance.setColorScheme(setting === 'system' ? 'unspecified' : setting);
  }, [setting]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
