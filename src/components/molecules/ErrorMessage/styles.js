import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.small },
  texts: { flex: 1 },
}));
