import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ typography }) => ({
  ...typography,
  centered: { textAlign: 'center' },
}));
