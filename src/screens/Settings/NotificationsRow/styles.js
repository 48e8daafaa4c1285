import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  status: { fontSize: 14 },
  // The touch target is taller than the label.
  link: { alignSelf: 'flex-start', marginVertical: -spacing.small },
}));
