import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors }) => ({
  match: { backgroundColor: colors.primary },
}));
