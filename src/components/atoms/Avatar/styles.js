import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.heavy,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
    transform: [{ rotate: '-2deg' }],
  },
}));
