import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing, minTouchSize }) => ({
  bar: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.large,
  },
  countSkeleton: { width: 110, height: 16 },
}));
