import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, minTouchSize }) => ({
    bar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      backgroundColor: colors.viewerScrim,
    },
    hidden: { pointerEvents: 'none' },
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.tiny,
    },
    // Equal sides centre the title, unless the actions need more than their half.
    side: { flex: 1, flexDirection: 'row', minWidth: minTouchSize },
    actions: { justifyContent: 'flex-end' },
  }),
);
