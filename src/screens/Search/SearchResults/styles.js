import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing, minTouchSize }) => ({
  bar: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
  },
  count: { flex: 1 },
  countSkeleton: { width: 110, height: 16 },
}));
