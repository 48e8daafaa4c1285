import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    saveError: {
      padding: spacing.medium,
      borderWidth: borderWidths.regular,
      borderColor: colors.danger,
    },
  }),
);
