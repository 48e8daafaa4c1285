import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  pager: { position: 'absolute', inset: 0, overflow: 'hidden' },
}));
