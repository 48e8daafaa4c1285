import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, spacing }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.mapWater },
  nonInteractive: { pointerEvents: 'none' },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.tiny,
    paddingVertical: 1,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  attributionText: { fontSize: 9, lineHeight: 12 },
  narrowText: { fontSize: 8 },
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  label: {
    maxWidth: '100%',
    height: '100%',
    justifyContent: 'center',
    paddingLeft: spacing.small,
    // The letter spacing after the last character fills the rest.
    paddingRight: spacing.small - 2,
    backgroundColor: colors.text,
  },
}));
