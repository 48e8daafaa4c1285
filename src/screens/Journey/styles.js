import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({ skeleton: { flex: 1 } }));
