import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing, contentMaxWidth }) => ({
  sidebar: { gap: spacing.large, padding: spacing.large },
  page: {
    width: '100%',
    maxWidth: contentMaxWidth + 2 * spacing.huge,
    alignSelf: 'center',
    gap: spacing.large,
    padding: spacing.huge,
  },
}));
