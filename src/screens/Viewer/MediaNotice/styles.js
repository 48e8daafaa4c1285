import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    notice: {
      maxWidth: 420,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.large,
      margin: spacing.large,
      paddingHorizontal: spacing.medium,
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    summary: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingVertical: spacing.medium,
    },
    message: { flexShrink: 1 },
  }),
);
