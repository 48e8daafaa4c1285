import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  submit: { flex: 1 },
}));
