import {
  createOffsetShadow,
  createStyleHook,
  pressedOntoShadow,
} from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    touchTarget: {
      position: 'absolute',
      right: spacing.large + spacing.tiny,
      bottom: spacing.large + spacing.tiny,
      transform: [{ rotate: '2deg' }],
    },
    shadow: createOffsetShadow(colors.border),
    face: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: borderWidths.heavy,
      borderColor: colors.onPrimary,
      backgroundColor: colors.primary,
    },
    disabled: { backgroundColor: colors.surface, borderColor: colors.disabled },
    pressed: pressedOntoShadow,
  }),
);
