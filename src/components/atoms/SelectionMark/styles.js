import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  outerFrame: {
    position: 'absolute',
    inset: 0,
    borderWidth: borderWidths.heavy,
    borderColor: colors.primary,
  },
  innerFrame: {
    flex: 1,
    borderWidth: borderWidths.regular,
    borderColor: colors.onPrimary,
  },
  tick: {
    position: 'absolute',
    top: -borderWidths.heavy,
    right: -borderWidths.heavy,
  },
}));
