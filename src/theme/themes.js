import {
  borderWidths,
  colorsByScheme,
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '@homeroll/common/designTokens';
import { fonts, typography } from './typography';

function createTheme(scheme) {
  return {
    scheme,
    isDark: scheme === 'dark',
    colors: colorsByScheme[scheme],
    spacing,
    borderWidths,
    fonts,
    typography,
    minTouchSize: MIN_TOUCH_TARGET_SIZE,
    contentMaxWidth: 560,
  };
}

export const themes = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
