import { createStyleHook } from '@/theme';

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
    body: { flex: 1 },
    footer: {
      gap: spacing.medium,
      padding: spacing.large,
      borderTopWidth: borderWidths.divider,
      borderColor: colors.divider,
    },
  }),
);
