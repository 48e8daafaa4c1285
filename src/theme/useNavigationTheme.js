import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './ThemeProvider';

export function useNavigationTheme() {
  const { isDark, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.text,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [isDark, colors],
  );
}
