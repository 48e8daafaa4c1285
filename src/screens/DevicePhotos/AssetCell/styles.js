import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  fill: { flex: 1 },
  pressed: { opacity: 0.7 },
}));
