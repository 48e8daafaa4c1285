import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  submit: { flexGrow: 1 },
}));
