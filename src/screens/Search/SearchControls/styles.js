import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    controls: {
      paddingVertical: spacing.medium,
      rowGap: spacing.small,
      borderBottomWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    oneRow: { flexDirection: 'row', alignItems: 'center' },
    field: { marginHorizontal: spacing.large, marginTop: spacing.tiny },
    fieldInRow: { flex: 1, minWidth: 260, marginLeft: spacing.large },
    chipScroller: { flexGrow: 0, flexShrink: 1 },
    chips: { gap: 5, paddingHorizontal: spacing.large },
  }),
);
