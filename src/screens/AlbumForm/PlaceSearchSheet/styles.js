import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  field: { padding: spacing.large, paddingBottom: spacing.tiny },
  results: { paddingHorizontal: spacing.large, paddingBottom: spacing.large },
}));
