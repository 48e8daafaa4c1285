import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    panel: {
      flexDirection: 'row',
      gap: spacing.small,
      paddingHorizontal: spacing.medium,
      paddingTop: spacing.medium,
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    texts: { flex: 1 },
    action: { alignSelf: 'flex-start' },
  }),
);
