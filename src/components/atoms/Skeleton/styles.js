import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors }) => ({
  block: { backgroundColor: colors.divider },
}));
