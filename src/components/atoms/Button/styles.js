import {
  createOffsetShadow,
  createStyleHook,
  pressedOntoShadow,
} from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, minTouchSize }) => ({
    touchTarget: {
      minWidth: minTouchSize,
      minHeight: minTouchSize,
      justifyContent: 'center',
    },
    tilted: { transform: [{ rotate: '-1deg' }] },
    shadow: createOffsetShadow(colors.border),
    face: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.small,
      paddingHorizontal: spacing.medium,
      paddingVertical: spacing.tiny,
      borderWidth: borderWidths.heavy,
      borderColor: colors.border,
    },
    compact: { minHeight: 36, gap: 6, borderWidth: borderWidths.regular },
    primary: { backgroundColor: colors.primary, borderColor: colors.onPrimary },
    secondary: { backgroundColor: colors.background },
    destructive: { backgroundColor: colors.danger },
    dashed: { borderWidth: borderWidths.regular, borderStyle: 'dashed' },
    link: {
      minHeight: minTouchSize,
      paddingHorizontal: 0,
      paddingVertical: spacing.small,
      borderWidth: 0,
    },
    disabled: { backgroundColor: colors.surface, borderColor: colors.disabled },
    pressed: { opacity: 0.6 },
    pressedRaised: pressedOntoShadow,
    spinner: { height: 16 },
    label: {
      flexShrink: 1,
      minWidth: 0,
      textAlign: 'center',
      letterSpacing: 1.3,
    },
    linkLabel: { textDecorationLine: 'underline' },
  }),
);
