import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    panel: {
      flexDirection: 'row',
      gap: spacing.medium,
      padding: spacing.medium,
      backgroundColor: colors.surface,
    },
    // The action's touch target provides the bottom padding.
    panelWithAction: {
      paddingBottom: 0,
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    content: { flex: 1 },
    action: { alignSelf: 'flex-start', maxWidth: '100%' },
  }),
);
