import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    row: {
      flexDirection: 'row',
      gap: spacing.huge + spacing.small,
      marginHorizontal: spacing.large,
      paddingTop: spacing.medium,
      paddingBottom: spacing.medium,
    },
    divided: {
      paddingTop: spacing.large,
      borderTopWidth: borderWidths.divider,
      borderColor: colors.divider,
    },
    cell: { flex: 1 },
  }),
);
