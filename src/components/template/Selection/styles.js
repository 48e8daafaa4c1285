import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    header: {
      borderBottomWidth: borderWidths.heavy,
      borderColor: colors.border,
    },
    // The height of Header's row, so that the grid does not move.
    headerBar: { minHeight: 55 },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingLeft: 6,
      paddingRight: spacing.large,
    },
    countRow: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.small,
    },
    count: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.tiny },
    actionLayer: {
      position: 'absolute',
      left: 0,
      right: 0,
      alignItems: 'center',
      paddingHorizontal: spacing.large,
      paddingVertical: spacing.medium,
      pointerEvents: 'box-none',
    },
  }),
);
