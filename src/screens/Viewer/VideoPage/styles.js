import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, spacing }) => ({
  centeredLayer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hidden: { opacity: 0 },
  spinnerBadge: {
    position: 'absolute',
    padding: spacing.large,
    backgroundColor: colors.viewerScrim,
  },
}));
