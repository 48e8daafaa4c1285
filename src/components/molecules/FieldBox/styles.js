import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    // Padding plus border width is constant, so the content does not move.
    padding: borderWidths.heavy - borderWidths.regular,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  emphasised: { padding: 0, borderWidth: borderWidths.heavy },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.disabled, backgroundColor: colors.surface },
}));
