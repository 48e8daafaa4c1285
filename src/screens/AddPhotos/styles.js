import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing, contentMaxWidth }) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: contentMaxWidth,
    alignSelf: 'center',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  sidebarActions: { padding: spacing.large },
  action: { flexGrow: 1 },
}));
