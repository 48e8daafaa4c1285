import { createStyleHook } from '@/theme';

const SIDE_FOOTER_WIDTH = 220;

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, contentMaxWidth }) => ({
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: contentMaxWidth,
      maxHeight: 720,
      borderWidth: borderWidths.heavy,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    tall: { flexGrow: 1 },
    wide: { maxWidth: contentMaxWidth + SIDE_FOOTER_WIDTH },
    docked: { borderBottomWidth: 0 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.large,
      paddingRight: spacing.tiny,
      paddingVertical: spacing.tiny,
      borderBottomWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    title: { flex: 1, marginVertical: spacing.small },
    scrollContent: { gap: spacing.large, padding: spacing.large },
    main: { flexShrink: 1 },
    mainRow: { flexDirection: 'row' },
    body: { flex: 1 },
    footer: {
      gap: spacing.medium,
      padding: spacing.large,
      borderColor: colors.divider,
    },
    bottomFooter: { borderTopWidth: borderWidths.divider },
    sideFooter: {
      width: SIDE_FOOTER_WIDTH,
      justifyContent: 'flex-end',
      borderLeftWidth: borderWidths.divider,
    },
  }),
);
