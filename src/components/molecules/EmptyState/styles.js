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
    maxWidth: 290,
    alignItems: 'center',
    gap: spacing.small,
  },
  action: { minWidth: 208, maxWidth: '100%', marginTop: spacing.medium },
}));
