import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    row: { flex: 1, flexDirection: 'row' },
    panel: {
      width: '45%',
      maxWidth: 420,
      borderRightWidth: borderWidths.heavy,
      borderColor: colors.border,
    },
    actions: { padding: spacing.large },
    list: { flex: 1 },
  }),
);
