import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  container: { flex: 1, overflow: 'hidden' },
  field: { margin: spacing.large, marginBottom: spacing.tiny },
  list: { paddingHorizontal: spacing.large },
  emptyMessage: { paddingVertical: spacing.huge },
}));
