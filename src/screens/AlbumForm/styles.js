import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  skeletonField: { gap: spacing.small },
  skeletonLabel: { width: 72, height: 14 },
  skeletonInput: { height: 52 },
}));
