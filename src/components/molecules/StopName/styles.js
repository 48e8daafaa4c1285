import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  name: { flex: 1, marginLeft: spacing.medium },
}));
