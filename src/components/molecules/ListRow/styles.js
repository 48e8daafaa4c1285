import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingVertical: 11,
      borderBottomWidth: borderWidths.divider,
      borderColor: colors.divider,
    },
    pressed: { backgroundColor: colors.surface },
    texts: { flex: 1, gap: 1 },
    subtitle: { fontSize: 14 },
  }),
);
