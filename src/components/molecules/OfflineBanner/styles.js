import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, spacing }) => ({
  banner: { backgroundColor: colors.text },
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
  },
  message: { flex: 1 },
}));
