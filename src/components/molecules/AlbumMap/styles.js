import { createStyleHook } from '@/theme';

export const ARTWORK_SIZE = { width: 104, height: 88 };

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    frame: {
      borderBottomWidth: borderWidths.heavy,
      borderColor: colors.border,
    },
    grow: { flexGrow: 1 },
    expand: {
      position: 'absolute',
      top: spacing.medium,
      right: spacing.medium,
      width: 38,
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    pressed: { backgroundColor: colors.divider },
    summary: {
      position: 'absolute',
      right: spacing.medium,
      bottom: spacing.huge,
      paddingHorizontal: 10,
      paddingVertical: 5,
      backgroundColor: colors.text,
      transform: [{ rotate: '-2deg' }],
    },
    addJourney: {
      position: 'absolute',
      right: spacing.medium,
      bottom: spacing.large,
      maxWidth: '90%',
    },
    prompt: {
      justifyContent: 'center',
      gap: spacing.medium,
      padding: spacing.large,
      backgroundColor: colors.mapWater,
    },
    promptRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.large,
    },
    promptTexts: {
      flexShrink: 1,
      alignItems: 'flex-start',
      gap: spacing.small,
    },
    artworkStart: { position: 'absolute', left: 0, bottom: 0 },
    artworkMode: { position: 'absolute', left: 24, top: 17 },
    artworkEnd: { position: 'absolute', right: 0, top: 6 },
  }),
);
