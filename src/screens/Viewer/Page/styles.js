import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  page: { position: 'absolute', inset: 0, overflow: 'hidden' },
  content: { position: 'absolute' },
}));
