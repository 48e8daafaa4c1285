import { createStyleHook } from '@/theme';
import { COLUMN_GAP } from '../columns';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    row: {
      flexDirection: 'row',
      gap: COLUMN_GAP,
      paddingHorizontal: spacing.large,
      paddingTop: 14,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    tag: { flexShrink: 1, minHeight: 32 },
    rule: {
      flexGrow: 1,
      minWidth: spacing.medium,
      height: borderWidths.regular,
      backgroundColor: colors.border,
    },
  }),
);
