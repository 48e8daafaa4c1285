import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ minTouchSize }) => ({
  counter: { minHeight: minTouchSize, justifyContent: 'center' },
  text: { fontVariant: ['tabular-nums'] },
}));
