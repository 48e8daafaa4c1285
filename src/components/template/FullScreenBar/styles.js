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
    // Equal sides centre the title; only the side with one button may shrink.
    side: {
      flexDirection: 'row',
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 3 * minTouchSize,
      minWidth: minTouchSize,
    },
    actions: { flexShrink: 0, justifyContent: 'flex-end' },
  }),
);
