import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      rowGap: spacing.small,
      columnGap: spacing.medium,
    },
    small: {
      paddingVertical: spacing.small,
      borderBottomWidth: borderWidths.divider,
      borderColor: colors.divider,
    },
    title: { flexShrink: 1 },
  }),
);
