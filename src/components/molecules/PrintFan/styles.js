import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  fan: { aspectRatio: 1.58 },
  left: {
    position: 'absolute',
    left: '2%',
    top: '8%',
    width: '42%',
    height: '86%',
  },
  right: {
    position: 'absolute',
    right: '2%',
    top: '4%',
    width: '42%',
    height: '86%',
  },
  center: {
    position: 'absolute',
    left: '27%',
    top: 0,
    width: '46%',
    height: '100%',
  },
}));
