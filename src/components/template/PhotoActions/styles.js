import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, spacing }) => ({
  thumbnail: { width: 48, height: 48, backgroundColor: colors.surface },
  cover: { width: 60, height: 52, marginLeft: 2, marginRight: spacing.tiny },
  coverImage: { width: '100%', height: '100%' },
}));
