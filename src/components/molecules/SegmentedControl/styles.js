import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, minTouchSize }) => ({
    group: { flexDirection: 'row' },
    touchTarget: { minWidth: minTouchSize, minHeight: minTouchSize },
    stretched: { flexGrow: 1, flexShrink: 1 },
    compact: { paddingVertical: 3 },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 10,
      paddingVertical: spacing.tiny,
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    following: { borderLeftWidth: 0 },
    pressed: { backgroundColor: colors.divider },
    selected: { backgroundColor: colors.text },
  }),
);
