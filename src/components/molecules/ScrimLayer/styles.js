import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, spacing }) => ({
  fill: { position: 'absolute', inset: 0 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  scrimButton: { flex: 1 },
  touchBlocker: { position: 'absolute', inset: 0 },
  layer: { flex: 1, pointerEvents: 'box-none' },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.medium,
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center', padding: spacing.huge },
}));
