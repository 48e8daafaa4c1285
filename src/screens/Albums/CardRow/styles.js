import { createStyleHook } from '@/theme';
import { COLUMN_GAP } from '../columns';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    row: {
      gap: COLUMN_GAP,
      marginHorizontal: spacing.large,
      paddingTop: spacing.medium,
      paddingBottom: spacing.medium,
    },
    divided: {
      paddingTop: spacing.large,
      borderTopWidth: borderWidths.divider,
      borderColor: colors.divider,
    },
  }),
);
