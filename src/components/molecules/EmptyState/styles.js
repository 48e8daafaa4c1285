import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.huge + spacing.medium,
    padding: spacing.huge,
  },
  sideBySide: { flexDirection: 'row' },
  artwork: { width: 256 },
  smallArtwork: { width: 176 },
  texts: {
    width: '100%',
    alignItems: 'center',
    gap: spacing.small,
  },
  sideTexts: { flexShrink: 1 },
  action: { minWidth: 208, maxWidth: '100%', marginTop: spacing.medium },
}));
