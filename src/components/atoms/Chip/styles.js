import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, minTouchSize }) => ({
    touchTarget: {
      minWidth: minTouchSize,
      maxWidth: '100%',
      minHeight: minTouchSize,
      justifyContent: 'center',
    },
    face: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 7,
      paddingVertical: spacing.tiny,
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    disabled: { backgroundColor: colors.surface, borderColor: colors.disabled },
    pressed: { backgroundColor: colors.divider },
    label: { flexShrink: 1 },
  }),
);
