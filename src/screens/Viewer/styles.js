import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.viewerBackground,
  },
  controls: { position: 'absolute', inset: 0 },
}));
