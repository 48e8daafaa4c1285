import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  fill: { flex: 1 },
  frame: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  noticeArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
}));
