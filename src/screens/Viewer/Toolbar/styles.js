import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  share: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.large,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.medium,
  },
  progress: { flex: 1, gap: spacing.tiny },
}));
