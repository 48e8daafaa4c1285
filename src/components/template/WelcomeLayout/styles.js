import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  scrollContent: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
  content: { alignItems: 'center', gap: spacing.huge, padding: spacing.huge },
  sideBySide: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 2 * spacing.huge,
  },
  column: { width: '100%', maxWidth: 440, gap: spacing.large },
  sideColumn: { flexShrink: 1 },
  artwork: {
    maxWidth: '100%',
    alignSelf: 'center',
    marginBottom: spacing.small,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  footerActions: { paddingHorizontal: spacing.small },
}));
