import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  row: { height: 18, marginVertical: 19 },
}));
