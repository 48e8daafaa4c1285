import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  editor: { gap: spacing.tiny },
  hint: { marginBottom: spacing.small },
}));
