import { createStyleHook } from '@/theme';

const BADGE_SIZE = 26;

export const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.text,
  },
}));
