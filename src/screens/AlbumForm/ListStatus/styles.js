import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  status: { gap: spacing.large, paddingVertical: spacing.medium },
}));
