import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { themes } from './themes';

const ThemeContext = createContext(themes.light);

/** Follows the system's colour scheme unless `scheme` forces one. */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme();
  const isDark = (scheme ?? systemScheme) === 'dark';

  return (
    <ThemeContext value={isDark ? themes.dark : themes.light}>
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
