import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.onPrimary },
}));
