import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  editor: { gap: spacing.small, marginTop: spacing.tiny },
  hint: { marginBottom: spacing.tiny },
}));
