import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, spacing }) => ({
  share: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.large,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.medium,
    // Opaque, because it can cover the text of the side panel.
    backgroundColor: colors.viewerBackground,
  },
  progress: { flex: 1, gap: spacing.tiny },
}));
