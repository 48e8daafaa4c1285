import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 400,
      gap: spacing.huge,
      padding: spacing.large + spacing.tiny,
      borderWidth: borderWidths.heavy,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    texts: { gap: spacing.small },
    // Labels too long for one row stack, with the confirm button on top.
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      gap: spacing.medium,
    },
    action: { flexGrow: 1, maxWidth: '100%' },
  }),
);
