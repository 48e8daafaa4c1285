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
      paddingLeft: 6,
      paddingRight: spacing.large,
    },
    count: { flex: 1, marginLeft: 2, marginRight: spacing.small },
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
