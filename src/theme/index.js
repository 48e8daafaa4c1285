export { createStyleHook } from './createStyleHook';
export { createOffsetShadow, pressedOntoShadow } from './offsetShadow';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { useEntranceStyle } from './useEntranceStyle';
export { useFadeStyle } from './useFadeStyle';
export { useNavigationTheme } from './useNavigationTheme';
export { usePresence } from './usePresence';
export { useSideInsetStyle } from './useSideInsetStyle';
export { useWindowLayout } from './useWindowLayout';
