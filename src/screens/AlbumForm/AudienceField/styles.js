import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  fields: { gap: spacing.large },
}));
