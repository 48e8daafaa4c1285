import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  action: { flexGrow: 1 },
}));
