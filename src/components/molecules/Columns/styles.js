import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  stack: { gap: spacing.large },
  row: { flexDirection: 'row', gap: 2 * spacing.large },
  column: { flex: 1 },
}));
