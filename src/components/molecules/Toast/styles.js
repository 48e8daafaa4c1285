import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    layer: {
      position: 'absolute',
      zIndex: 1,
      left: spacing.large,
      right: spacing.large,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      width: '100%',
      maxWidth: 440,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: borderWidths.heavy,
      borderColor: colors.border,
      outlineWidth: borderWidths.regular,
      outlineStyle: 'solid',
      outlineColor: colors.background,
      backgroundColor: colors.text,
    },
    badge: {
      width: 44,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
    },
    errorBadge: { backgroundColor: colors.danger },
    message: { flex: 1, padding: spacing.medium },
  }),
);
