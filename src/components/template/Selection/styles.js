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
    // The destructive actions come last, so they wrap furthest from the thumb.
    actions: {
      width: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      columnGap: spacing.medium,
      rowGap: spacing.tiny,
      pointerEvents: 'box-none',
    },
    action: { flexGrow: 1, maxWidth: '100%' },
  }),
);
