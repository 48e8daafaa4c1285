import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  track: {
    height: 12,
    overflow: 'hidden',
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  large: { height: 20, borderWidth: borderWidths.heavy },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
