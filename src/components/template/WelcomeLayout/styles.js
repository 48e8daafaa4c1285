import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.large,
    paddingHorizontal: spacing.small,
  },
  centered: { justifyContent: 'center', paddingHorizontal: 44 },
  hero: { gap: spacing.huge, paddingVertical: spacing.small },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  artwork: { maxWidth: '100%', alignSelf: 'center' },
  titles: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingHorizontal: spacing.small,
  },
  inlineActions: { marginTop: spacing.large, paddingHorizontal: 0 },
}));
