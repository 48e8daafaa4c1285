import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  row: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: '45%',
    maxWidth: 420,
    borderRightWidth: borderWidths.heavy,
    borderColor: colors.border,
  },
  content: { flex: 1 },
}));
