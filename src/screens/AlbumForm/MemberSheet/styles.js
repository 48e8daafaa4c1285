import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  hint: { marginBottom: spacing.small },
}));
