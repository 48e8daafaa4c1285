import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing, minTouchSize }) => ({
  content: { gap: spacing.small, paddingVertical: spacing.small },
  heading: {
    minHeight: minTouchSize,
    alignContent: 'center',
    paddingHorizontal: spacing.large,
  },
  tiles: {
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
  },
  skeletonTiles: { flexDirection: 'row', overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  print: { aspectRatio: 1.1, marginBottom: spacing.small },
  image: { width: '100%', height: '100%' },
  nameSkeleton: { width: '60%', height: 14, marginTop: 3, marginBottom: 22 },
}));
