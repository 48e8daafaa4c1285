import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing, contentMaxWidth }) => ({
  message: {
    maxWidth: contentMaxWidth,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.large,
  },
}));
