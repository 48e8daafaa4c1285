import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors }) => ({
  // The background fades out the parts of the previous photo that this one's
  // aspect ratio leaves uncovered.
  slide: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.viewerBackground,
  },
  image: { flex: 1 },
}));
