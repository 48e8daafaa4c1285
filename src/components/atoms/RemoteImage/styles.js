import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  layer: { position: 'absolute', width: '100%', height: '100%' },
}));
