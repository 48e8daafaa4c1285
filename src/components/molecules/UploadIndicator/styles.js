import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, minTouchSize }) => ({
    indicator: {
      backgroundColor: colors.surface,
      borderBottomWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    pressed: { backgroundColor: colors.divider },
    row: {
      minHeight: minTouchSize - borderWidths.regular,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.small,
      paddingLeft: spacing.large,
      paddingRight: spacing.medium,
    },
    progress: { flex: 1, marginHorizontal: spacing.tiny },
  }),
);
