import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  field: { gap: 6 },
  error: { marginTop: spacing.tiny },
}));
