import { createOffsetShadow, createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, minTouchSize, contentMaxWidth }) => ({
    buttonRow: {
      width: '100%',
      flexDirection: 'row',
      gap: spacing.medium,
      pointerEvents: 'box-none',
    },
    button: { flexGrow: 1, flexShrink: 1 },
    tileRow: { width: '100%', maxWidth: contentMaxWidth },
    shadow: createOffsetShadow(colors.border),
    panel: {
      flexDirection: 'row',
      borderWidth: borderWidths.heavy,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    tile: {
      minWidth: minTouchSize,
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: 1,
      paddingTop: spacing.small,
      paddingBottom: spacing.tiny,
    },
    primaryTile: { backgroundColor: colors.primary },
    pressedTile: { opacity: 0.6 },
    tileLabel: { fontSize: 11 },
  }),
);
