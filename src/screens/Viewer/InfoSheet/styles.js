import { createStyleHook } from '@/theme';
import { HANDLE_SIZE } from '../layout';

const GRABBER_AREA_HEIGHT = 26;

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, contentMaxWidth, minTouchSize }) => ({
    bottomArea: {
      position: 'absolute',
      left: spacing.medium,
      right: spacing.medium,
      bottom: 0,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    sheet: { width: '100%', maxWidth: contentMaxWidth },
    surface: {
      position: 'absolute',
      inset: 0,
      borderWidth: borderWidths.heavy,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    caption: {
      marginTop: GRABBER_AREA_HEIGHT - spacing.tiny,
      paddingHorizontal: spacing.medium,
    },
    details: {
      flex: 1,
      marginTop: GRABBER_AREA_HEIGHT,
      marginHorizontal: borderWidths.heavy,
    },
    handle: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      height: HANDLE_SIZE,
      alignItems: 'center',
      paddingTop: spacing.medium,
    },
    // The side margins keep the date's edit button tappable.
    openHandle: { left: 72, right: 72, height: minTouchSize },
    grabber: { width: 44, height: 4, backgroundColor: colors.text },
    dimmedGrabber: { backgroundColor: colors.viewerText },
    pressedGrabber: { backgroundColor: colors.disabled },

    sideArea: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      flexDirection: 'row',
    },
    sideHandle: {
      width: HANDLE_SIZE,
      alignSelf: 'center',
      alignItems: 'flex-end',
    },
    tab: {
      width: 40,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: borderWidths.heavy,
      borderColor: colors.border,
      backgroundColor: colors.background,
      transform: [{ translateX: borderWidths.heavy }],
    },
    dimmedTab: {
      borderColor: 'transparent',
      backgroundColor: colors.viewerScrim,
    },
    pressedTab: { backgroundColor: colors.divider },
    panel: {
      borderLeftWidth: borderWidths.heavy,
      borderTopWidth: borderWidths.heavy,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    closedPanel: { pointerEvents: 'none' },
    panelContent: { paddingTop: spacing.medium },
  }),
);
