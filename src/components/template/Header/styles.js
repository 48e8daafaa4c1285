import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    header: {
      borderBottomWidth: borderWidths.heavy,
      borderColor: colors.border,
    },
    row: {
      minHeight: 55,
      flexDirection: 'row',
      alignItems: 'center',
      alignContent: 'center',
      paddingHorizontal: spacing.large,
      paddingVertical: spacing.tiny,
    },
    wrappingRow: { flexWrap: 'wrap' },
    // Aligns the glyph, not its touch target, with the content below.
    leading: { marginLeft: -10, marginRight: 2 },
    title: { flexShrink: 1, minWidth: 0, marginRight: spacing.small },
    actions: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.small,
      marginLeft: 'auto',
    },
  }),
);
