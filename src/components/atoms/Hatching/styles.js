import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  fill: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
