import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row' },
  sign: { marginTop: 5, letterSpacing: 0 },
  digits: { fontSize: 34, lineHeight: 42, letterSpacing: 0 },
}));
