import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  section: { marginTop: -spacing.tiny },
  lastRow: { borderBottomWidth: 0 },
}));
