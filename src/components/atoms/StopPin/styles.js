import { createStyleHook } from '@/theme';

export const STOP_PIN_SIZE = 26;

export const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  pin: {
    width: STOP_PIN_SIZE,
    height: STOP_PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  start: { backgroundColor: colors.primary },
  text: { letterSpacing: 0 },
  longText: { fontSize: 12 },
}));
