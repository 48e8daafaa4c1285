import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: spacing.large,
      paddingTop: 14,
    },
    tag: { flexShrink: 1, minHeight: 32 },
    rule: {
      flexGrow: 1,
      minWidth: spacing.medium,
      height: borderWidths.regular,
      backgroundColor: colors.border,
    },
  }),
);
