import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
}));
