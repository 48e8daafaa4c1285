import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';

/** Returns a hook whose StyleSheet is built once for each colour scheme. */
export function createStyleHook(buildStyles) {
  const stylesByScheme = {};

  return function useStyles() {
    const theme = useTheme();
    stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme));
    return stylesByScheme[theme.scheme];
  };
}
