import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, borderWidths, minTouchSize }) => ({
    touchTarget: {
      width: minTouchSize,
      height: minTouchSize,
      alignItems: 'center',
      justifyContent: 'center',
    },
    face: {
      width: 38,
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outlined: {
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    pressed: { backgroundColor: colors.divider },
  }),
);
