import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  notice: { marginHorizontal: spacing.large, marginTop: spacing.large },
}));
