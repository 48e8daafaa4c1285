import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  frame: {
    height: 112,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
  },
  map: { flex: 1 },
}));
