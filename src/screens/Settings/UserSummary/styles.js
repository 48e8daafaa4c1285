import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
  texts: { flex: 1 },
  avatarSkeleton: { width: 56, height: 56 },
  nameSkeleton: { width: 120, height: 20, marginBottom: spacing.tiny },
}));
