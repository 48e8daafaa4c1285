import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  list: { flex: 1, overflow: 'hidden' },
  groupTag: { width: 62, height: 32, marginTop: 14, marginLeft: spacing.large },
  caption: { flexDirection: 'row', gap: 10, marginTop: spacing.medium },
  number: { width: 36, height: 40 },
  texts: { flex: 1, justifyContent: 'space-between' },
  title: { width: '55%', height: 18 },
  details: { width: '70%', height: 14 },
}));
