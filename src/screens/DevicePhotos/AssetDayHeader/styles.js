import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.small,
  },
}));
