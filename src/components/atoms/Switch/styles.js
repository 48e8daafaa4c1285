import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, borderWidths, minTouchSize }) => ({
    touchTarget: { minHeight: minTouchSize, justifyContent: 'center' },
    pressed: { opacity: 0.5 },
    track: {
      width: 56,
      padding: 3,
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    trackOn: { backgroundColor: colors.primary },
    thumb: { width: 22, height: 22, backgroundColor: colors.textMuted },
    thumbOn: { backgroundColor: colors.onPrimary },
  }),
);
