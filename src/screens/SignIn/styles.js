import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  serverRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    marginBottom: -spacing.medium,
  },
  address: { flexShrink: 1 },
  submit: { flexGrow: 1 },
}));
