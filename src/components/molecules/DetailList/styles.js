import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  frame: { overflow: 'hidden' },
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  detail: { flexDirection: 'row', maxWidth: '100%' },
  text: { flexShrink: 0, fontSize: 14 },
  wrappingText: { flexShrink: 1 },
}));
