import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
