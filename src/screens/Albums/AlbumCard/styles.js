import { createStyleHook } from '@/theme';

const TITLE_LINE_HEIGHT = 24;

export const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.small },
  pressed: { opacity: 0.8, transform: [{ scale: 0.985 }] },
  newPhotoTag: { position: 'absolute', top: 2, left: -2 },
  caption: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  texts: { flex: 1, minHeight: 44, justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.small,
  },
  title: { flex: 1, lineHeight: TITLE_LINE_HEIGHT, letterSpacing: 0.5 },
  photoCount: {
    minHeight: TITLE_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
}));
