import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    notice: {
      maxWidth: 420,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: spacing.large,
      margin: spacing.large,
      paddingHorizontal: spacing.medium,
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    summary: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingVertical: spacing.medium,
    },
    message: { flexShrink: 1 },
  }),
);
