import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ contentMaxWidth }) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: contentMaxWidth,
    alignSelf: 'center',
  },
}));
