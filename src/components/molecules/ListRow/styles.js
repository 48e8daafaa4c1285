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
    // The fill extends over the list's padding.
    selected: {
      marginHorizontal: -spacing.large,
      paddingHorizontal: spacing.large,
      backgroundColor: colors.surface,
    },
    selectedChevron: {
      padding: 3,
      borderWidth: borderWidths.regular,
      borderColor: colors.onPrimary,
      backgroundColor: colors.primary,
      transform: [{ rotate: '-2deg' }],
    },
    pressed: { backgroundColor: colors.surface },
    texts: { flex: 1, gap: 1 },
    subtitle: { fontSize: 14 },
  }),
);
