import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    frame: {
      height: 320,
      marginTop: spacing.small,
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    map: { flex: 1 },
  }),
);
