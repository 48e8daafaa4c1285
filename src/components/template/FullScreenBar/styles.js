import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, minTouchSize }) => ({
    bar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      // The footer overlaps the content, such as the Viewer's side panel.
      zIndex: 1,
      backgroundColor: colors.viewerScrim,
    },
    footer: { backgroundColor: colors.viewerBackground },
    hidden: { pointerEvents: 'none' },
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.tiny,
    },
    // Both sides get the width of the actions as their flexBasis, which centres
    // the title. Only the close button's side shrinks when the row overflows.
    side: { flexGrow: 1, flexDirection: 'row' },
    closeSide: { flexShrink: 1, minWidth: minTouchSize },
    actionSide: { justifyContent: 'flex-end' },
  }),
);
